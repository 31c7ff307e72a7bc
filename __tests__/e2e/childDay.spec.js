import { button, heading, openTab, text } from "../../test/browser/actions.js";
import { createMorningFamily, heard, listenIn, step } from "../../test/browser/checklist.js";
import { SIZES } from "../../test/browser/device.js";
import { expect, test } from "../../test/browser/fixtures.js";

const dayPath = ({ ava }) => `/child/${ava.id}`;
const picture = (page, name) => page.getByRole("img", { name });

test("acceptance check 7: the third approved day shows a streak of 3, and its trophy once", async ({
  server,
  openDevice,
}) => {
  const family = await createMorningFamily(server, { daysDone: 2 });
  await family.finish(family.morning, family.ava);
  const tablet = await openDevice(family, dayPath(family), { prepare: listenIn });
  await expect(picture(tablet, "2 days in a row")).toBeVisible();

  const phone = await openDevice(family, "/parent/approvals");
  await button(phone, "Approve Morning for Ava").click();
  await expect(tablet.getByRole("dialog", { name: "A new trophy!" })).toContainText(
    "3 days in a row, Ava!",
  );
  await button(tablet, "Hooray!").click();
  await expect(picture(tablet, "3 days in a row")).toBeVisible();
  await expect.poll(() => heard(tablet, "announced")).toEqual(["You earned 5 coins!"]);
  await expect(button(tablet, /^15 coins/)).toHaveText("15");

  await tablet.reload();
  await openTab(tablet, "Trophies");
  await expect(picture(tablet, /trophy, won/)).toHaveAccessibleName(
    "3-day trophy, won on January 7",
  );
  await expect(picture(tablet, "7-day trophy, 4 days to go")).toBeVisible();
  await expect(tablet.getByRole("dialog")).toHaveCount(0);
  expect(await heard(tablet, "announced")).toEqual([]);
  expect(await family.list("trophies", family.ava.id)).toHaveLength(1);
});

test("a new device replays nothing old, and celebrates a later approval at the child's next visit", async ({
  server,
  openDevice,
}) => {
  const family = await createMorningFamily(server, { daysDone: 8 });
  await family.finish(family.morning, family.ava);
  const page = await openDevice(family, "/parent/approvals", { prepare: listenIn });
  await button(page, "Approve Morning for Ava").click();
  await openTab(page, "Today");
  await button(page, "Child view").click();
  await button(page, "Ava, All done").click();

  await expect(button(page, /^45 coins/)).toHaveText("45");
  const earnings = (await heard(page, "announced")).filter((line) => line.startsWith("You earned"));
  expect(earnings).toEqual(["You earned 5 coins!"]);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("news and a rotation behind a checklist wait for the day to be in front again", async ({
  server,
  openDevice,
}) => {
  const family = await createMorningFamily(server, { daysDone: 2 });
  const { ava, morning } = family;
  const page = await openDevice(family, `${dayPath(family)}/trophies`);
  await openTab(page, "Today");
  await button(page, /^Morning/).click();
  await step(page, "Get dressed").waitFor();

  await page.setViewportSize(SIZES.landscape);
  await family.complete(morning, ava);
  await expect(text(page, /^5 coins are yours/)).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await page.goBack();
  await button(page, "Hooray!").click();
  await openTab(page, "Trophies");
  await expect(picture(page, /^30-day trophy/)).toBeInViewport({ ratio: 0.7 });
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a checklist open at midnight stays on its day, and the day behind it turns over", async ({
  server,
  openDevice,
}) => {
  server.clock.set("2027-01-07T23:58:00.000Z");
  const family = await createMorningFamily(server);
  const { ava, morning } = family;
  const page = await openDevice(family, dayPath(family));
  await button(page, /^Morning/).click();
  await step(page, "Get dressed").click();
  await step(page, "Eat breakfast").click();

  // The new title shows that the device has heard the new time too.
  server.clock.set("2027-01-08T00:03:00.000Z");
  await family.run("routine.save", { id: morning.id, title: "Mornings" });
  await heading(page, "Mornings").waitFor();
  await step(page, "Brush my teeth").click();
  await button(page, "I'm done!").click();
  await button(page, "Back to my day").click();

  await expect(button(page, /^Mornings, Later, at 7:00/)).toBeVisible();
  await expect
    .poll(() => family.getRun(morning, ava, "2027-01-07"))
    .toMatchObject({ status: "submitted" });
  expect(await family.getRun(morning, ava, "2027-01-08")).toBeFalsy();
});

test("a day left open gets fresh cards at midnight, with no reload and no network", async ({
  server,
  openDevice,
}) => {
  server.clock.set("2027-01-07T23:50:00.000Z");
  const family = await createMorningFamily(server, { daysDone: 3 });
  const page = await openDevice(family, dayPath(family), { prepare: listenIn });
  await expect(text(page, "Good evening,")).toBeVisible();
  await page.context().setOffline(true);
  await text(page, "Offline").waitFor();
  await page.clock.fastForward("15:00");

  await expect(text(page, "Good morning,")).toBeVisible();
  await expect(button(page, /^Morning, Later/)).toBeVisible();
  await openTab(page, "Trophies");
  await expect(heading(page, "A fresh start!")).toBeVisible();
  await expect(text(page, "Your best: 3 days")).toBeVisible();
  await expect(picture(page, /^3-day trophy, won/)).toBeVisible();
});

test("a London family has the same day and streak on a device in Tokyo", async ({
  server,
  openDevice,
}) => {
  server.clock.set("2027-01-06T18:00:00.000Z");
  const family = await createMorningFamily(server, { timeZone: "Europe/London", daysDone: 2 });
  const page = await openDevice(family, dayPath(family), { timezoneId: "Asia/Tokyo" });
  await expect(text(page, "Good evening,")).toBeVisible();
  await expect(picture(page, "2 days in a row")).toBeVisible();
  await button(page, /^Morning, 3 steps/).click();
  await expect(page).toHaveURL(/date=2027-01-06/);
});

test("Monday's routine is still Monday's on a New York evening", async ({ server, openDevice }) => {
  server.clock.set("2027-01-05T01:30:00.000Z");
  const family = await createMorningFamily(server, {
    timeZone: "America/New_York",
    routine: { days: [1] },
  });
  const page = await openDevice(family, dayPath(family));
  await button(page, /^Morning/).click();
  await step(page, "Get dressed").click();
  await expect
    .poll(() => family.list("runs", family.ava.id))
    .toMatchObject([{ date: "2027-01-04" }]);
});
