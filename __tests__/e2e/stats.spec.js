import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";

import {
  button,
  cutApi,
  heading,
  inFront,
  openTab,
  restoreApi,
  text,
} from "../../test/browser/actions.js";
import { SIZES } from "../../test/browser/device.js";
import { expect, test } from "../../test/browser/fixtures.js";
import { resize } from "../../test/browser/tour.js";
import { createScriptedFamily } from "../../test/scriptedMonth.js";

const panel = (page, name) => inFront(page.getByTestId(name));
const choose = (scope, name) => scope.getByRole("radio", { name, exact: true }).click();
const stepBack = (page) => button(panel(page, "rate"), /^Previous/).click();
const openDay = (page, day) =>
  button(panel(page, "calendar"), new RegExp(`December ${day},`)).click();

/** The words appear on the screen in this order, with only spaces or line breaks between. */
function expectToRead(locator, words) {
  return expect(locator).toContainText(words, { useInnerText: true });
}

async function scrollFeedTo(page, target) {
  await expect(async () => {
    await panel(page, "feed").evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(target).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
}

async function download(page, format) {
  await button(page, "Export").click();
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, format).click()]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), "utf8") };
}

test("a premium family reads a known month, a routine, its records and its history", async ({
  server,
  openDevice,
}) => {
  const family = await createScriptedFamily(server, { premium: true });
  await family.addChild({ name: "Leo" });
  const page = await openDevice(family);
  await openTab(page, "Stats");
  const rate = panel(page, "rate");
  await expectToRead(rate, "January 100% 12 of 12 routines Up from 89% in Dec");

  await stepBack(page);
  await expectToRead(rate, "89% 49 of 55 routines Up from 50% in Nov 1 more waiting for you");
  await expectToRead(panel(page, "figures"), "201 earned 20 spent 11 streak now");
  await expectToRead(panel(page, "routines"), "Morning 27 of 28 96% Bedtime 22 of 27 81%");
  await expectToRead(panel(page, "coins"), "Gifts and corrections +10");
  await expectToRead(panel(page, "coins"), "Movie night 2 times 16 Puzzles once 4");
  await expectToRead(panel(page, "observations"), "“Tidy my toys” is the tricky step");
  await expectToRead(panel(page, "year"), "2026 22 complete days");
  await expectToRead(panel(page, "records"), "Complete days 28 in 45 days Routines done 68");

  const chart = rate.getByRole("slider", { name: /^Completion by week.*49 of 55/ });
  await chart.click({ position: { x: 20, y: 50 } });
  await expectToRead(rate, "Dec 1 – Dec 6: 11 of 12 routines, 92%");
  await chart.press("ArrowRight");
  await expect(chart).toHaveAttribute("aria-valuetext", "Dec 7 – Dec 13: 12 of 14 routines, 86%");

  await button(panel(page, "routines"), /^Bedtime/).click();
  await expectToRead(panel(page, "steps"), "Tidy my toys 4 of 4");
  await expectToRead(rate, "December 2026 81% 22 of 27 routines");
  await expectToRead(panel(page, "weekdays"), "Friday: 1 of 3 routines, 33%");
  await expectToRead(panel(page, "finish"), "About 7:40 PM: 23 times");
  await button(page, "Back").click();

  await button(panel(page, "year"), /^November/).click();
  await expectToRead(rate, "November 2026 50% 7 of 14 routines");
  await expect(button(rate, "Previous month")).toBeDisabled();
  await choose(page, "All");
  await expectToRead(rate, "84% 68 of 81 routines");

  await button(panel(page, "figures"), /spent/).click();
  await expectToRead(panel(page, "feed"), "Dec 21 Balance 166 The beach Puzzle unlocked −4");
  await choose(page, "All");
  await button(page, "Go to a month").click();
  await choose(page, "November 2026");
  await expectToRead(
    panel(page, "feed"),
    "Nov 30 Balance 35 Morning Done · 3 of 3 steps · 7:25 AM +5",
  );
  await button(page, "Back").click();

  await choose(page, "Leo");
  await expectToRead(panel(page, "figures"), "– completion 0 day streak");
  await expect(button(page, "Add a routine")).toBeVisible();
});

test("a free family sees 30 days, and older ones lead a parent, never a child, to the Paywall", async ({
  server,
  openDevice,
}) => {
  const family = await createScriptedFamily(server, { premium: false });
  const tablet = await openDevice(family, `/child/${family.ava.id}`);
  await button(tablet, /^274 coins/).click();
  await expectToRead(panel(tablet, "coin-sum"), "226 I had +48 In 0 Out 274 I have");
  await scrollFeedTo(tablet, heading(tablet, "That's all for now"));
  await expect(heading(tablet, "Dec 9, 2026")).toBeVisible();
  await expect(text(tablet, /Dec 8|premium|locked/i)).toHaveCount(0);

  const page = await openDevice(family, "/parent/history");
  await scrollFeedTo(page, text(page, "Days before December 9 are locked"));
  await button(page, "Back").click();

  const rate = panel(page, "rate");
  await stepBack(page);
  await expectToRead(rate, "counted from Dec 9 87% 34 of 39 routines 1 more waiting");
  await expectToRead(panel(page, "figures"), "140 earned 12 spent 11 streak now");
  await expectToRead(panel(page, "records"), "Complete days 21 in 30 days Routines done 46");
  await expect(button(panel(page, "calendar"), /Locked$/)).toHaveCount(8);

  await button(panel(page, "routines"), /^Bedtime/).click();
  await expectToRead(panel(page, "steps"), "Tidy my toys 3 of 3");
  await stepBack(page);
  await expectToRead(rate, "November 2026 These days are locked");
  await button(page, "Back").click();

  await openDay(page, 4);
  await button(page, "Subscribe").click();
  await expectToRead(rate, "December 2026 89% 49 of 55 routines");
});

test("offline, a parent reads the month, settles days from the calendar and exports", async ({
  server,
  openDevice,
}) => {
  const family = await createScriptedFamily(server, { premium: true });
  await family.buy(family.ava, await family.addReward({ title: "Late night", price: 2 }));
  const page = await openDevice(family, "/parent/stats");
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith("cache.index")),
  );
  await cutApi(page);
  await page.reload();
  const rate = panel(page, "rate");
  const day = page.getByRole("dialog");

  await button(page, /^Thursday, January 7/).click();
  await button(day, "Mark done: Morning").click();
  await expectToRead(day, "Morning Done · 3 of 3 steps +5");
  await button(day, "Approve: Late night").click();
  await expectToRead(day, "Late night Bought in the shop −2");
  await button(day, "Close").click();

  await stepBack(page);
  await expectToRead(rate, "89% 49 of 55 routines");
  await openDay(page, 30);
  await button(day, "Approve: Bedtime").click();
  await expectToRead(day, "Bedtime Done · 2 of 2 steps · 7:40 PM +3");
  await button(day, "Close").click();

  await openDay(page, 21);
  await expectToRead(day, "The beach Puzzle unlocked −4");
  await button(day, "Next day").click();
  await expectToRead(day, "Bedtime Missed · 1 of 2 steps · left: Tidy my toys");
  await button(day, "Make it a day off").click();
  await expectToRead(day, "Bedtime Excused");
  await button(day, "Close").click();
  await expectToRead(rate, "91% 50 of 55 routines");
  await expectToRead(panel(page, "figures"), "204 earned 20 spent 16 streak now");

  const csv = await download(page, /CSV/);
  expect(csv.name).toBe("pennywren-2027-01-07.csv");
  expect(parse(csv.text, { bom: true, columns: true }).at(-1)).toMatchObject({
    Title: "14-day trophy",
    Balance: "280",
  });
  await page.reload();
  const json = await download(page, /JSON/);
  expect(JSON.parse(json.text).children).toMatchObject([{ name: "Ava", coinBalance: 280 }]);
  expect(json.text).not.toMatch(/pinHash|pictureSecret|wrappedKey/);

  await restoreApi(page);
  await expect
    .poll(() => family.get("children", family.ava.id))
    .toMatchObject({ coinBalance: 280, heldCoins: 0, currentStreak: 16 });
});

test("turning a tablet leaves the export sheet open", async ({ family, openDevice }) => {
  await family.addChild();
  const page = await openDevice(family, "/parent/stats");
  await resize(page, SIZES.tablet);
  await button(page, "Export").click();
  await resize(page, SIZES.wide);
  await expect(heading(page, "Export")).toBeVisible();
});
