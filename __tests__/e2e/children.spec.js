import { field } from "../../test/browser/account.js";
import { button, heading, text } from "../../test/browser/actions.js";
import { SIZES } from "../../test/browser/device.js";
import { expect, test } from "../../test/browser/fixtures.js";
import { checkbox, dayOf, sheet } from "../../test/browser/parent.js";

const balance = (page, coins) => page.getByRole("img", { name: `Balance: ${coins} coins` });

test("acceptance check 8: a second child on the free plan opens the Paywall", async ({
  family,
  openDevice,
}) => {
  await family.addChild();
  await family.setPremium(family.now());
  const page = await openDevice(family);
  await button(page, "Add child").click();
  await expect(heading(page, "Pennywren Premium")).toBeVisible();
  await button(page, "Close").click();
  await expect(heading(page, "Today")).toBeVisible();
});

test("a child is added, edited, given coins, made read-only and deleted", async ({
  family,
  openDevice,
}) => {
  await family.addChild();
  const leo = async () => (await family.list("children")).find(({ name }) => name === "Leo");
  const page = await openDevice(family);
  await button(page, "Add child").click();
  await field(page, "Name").fill("L".repeat(31));
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Use 30 characters or fewer.");
  await field(page, "Name").fill(" Leo ");
  await page.getByRole("switch", { name: "Read steps aloud" }).click();
  await button(page, /^Avatar/).click();
  await sheet(page).getByLabel("panda").click();
  await button(page, "Save").click();

  await button(page, /^Open Leo's page/).click();
  await button(page, "Edit").click();
  await page.getByRole("switch", { name: "One step at a time" }).click();
  await button(page, "Save").click();
  await expect
    .poll(leo)
    .toMatchObject({ avatar: "🐼", color: "teal", readAloud: true, oneStepMode: true });

  await button(page, "Give coins").click();
  await field(page, "Coins").fill("12");
  await button(page, "Kindness").click();
  await button(page, "Give").dblclick();
  await expect.poll(leo).toMatchObject({ coinBalance: 12 });
  await family.buy(await leo(), await family.addReward());
  await family.setPremium(family.now());
  await expect(balance(page, 4)).toBeVisible();
  await expect(text(page, "8 more on hold")).toBeVisible();
  await expect(button(page, "Edit")).toBeHidden();

  await button(page, "Take coins").click();
  await field(page, "Coins").fill("100");
  await field(page, "Reason").fill("A comic");
  await button(page, "Take").click();
  await expect(page.getByTestId("toast")).toHaveText("4 coins taken from Leo.");
  await expect(balance(page, 0)).toBeVisible();

  await button(page, "Delete Leo").click();
  await expect(sheet(page)).toContainText("Leo's 8 coins and whole history");
  await button(page, "Delete for good").click();
  await expect(dayOf(page, "Ava")).toBeVisible();
  await expect(dayOf(page, "Leo")).toBeHidden();
  await expect.poll(leo).toBeUndefined();
});

test("days off cover everyone or one child, mend a streak, and can be removed", async ({
  server,
  family,
  openDevice,
}) => {
  const now = family.now();
  server.clock.set("2027-01-05T06:00:00.000Z");
  const ava = await family.addChild();
  const morning = await family.addRoutine([ava, await family.addChild({ name: "Leo" })]);
  await family.complete(morning, ava);
  server.clock.set(now);

  const page = await openDevice(family);
  await expect(button(page, /^Open Ava's page. 0 days in a row/)).toBeVisible();
  await button(page, "Day off").click();
  await page.getByRole("radio", { name: "Next 7 days" }).click();
  await button(page, "Add 7 days off").click();
  await expect(text(page, "Ava and Leo · 7 days")).toBeVisible();
  await button(page, "Back").click();
  await expect(text(page, "Day off today")).toHaveCount(2);

  await button(dayOf(page), /^Day off today/).click();
  await expect(checkbox(page, "Leo")).not.toBeChecked();
  await button(page, /^Remove .* for Ava and Leo$/).click();
  await field(page, "Last day").fill("2027-01-06");
  await expect(page.getByRole("alert")).toHaveText("The last day can't be before the first.");
  await field(page, "First day").fill("2027-01-06");
  await button(page, "Add day off").click();
  await button(page, "Back").click();

  await expect(button(page, /^Open Ava's page. 1 day in a row/)).toBeVisible();
  await expect(button(page, /^Morning.*To do$/)).toHaveCount(2);
  await expect
    .poll(() => family.list("daysOff"))
    .toMatchObject([{ childId: ava.id, from: "2027-01-06", to: "2027-01-06", routineId: null }]);

  await button(page, /^Open Leo's page/).click();
  await button(page, /Stats$/).click();
  await expect(page.getByRole("radio", { name: "Leo" })).toBeChecked();
});

test("a day off from one routine leaves the others due, and removing it can be undone", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  await family.addRoutine([ava, await family.addChild({ name: "Leo" })]);
  const piano = await family.addRoutine(ava, { title: "Piano", startTime: "17:00" });
  const dayOff = { childId: ava.id, routineId: piano.id, from: "2027-01-07", to: "2027-01-13" };
  const daysOff = () => family.list("daysOff");

  const page = await openDevice(family);
  const listed = text(page, "Ava · 7 days · only Piano");
  await button(page, "Day off").click();
  await checkbox(page, "Leo").click();
  for (const name of ["Next 7 days", "Just one", "Piano"]) {
    await page.getByRole("radio", { name }).click();
  }
  await button(page, "Add 7 days off").click();
  await expect(listed).toBeVisible();
  await expect.poll(daysOff).toMatchObject([dayOff]);

  await button(page, /^Remove .* for Ava$/).click();
  await expect(listed).toBeHidden();
  await expect.poll(daysOff).toEqual([]);
  await button(page.getByTestId("toast"), "Undo").click();
  await expect(listed).toBeVisible();
  await expect.poll(daysOff).toMatchObject([dayOff]);

  await button(page, "Back").click();
  await expect(button(dayOf(page), /^Piano.*Skipped$/)).toBeVisible();
  await expect(button(page, /^Morning.*To do$/)).toHaveCount(2);
});

test("on a tablet, a child's page shows their latest days and leads to the rest", async ({
  family,
  openDevice,
}) => {
  await family.addChild();
  const leo = await family.addChild({ name: "Leo" });
  await family.finish(await family.addRoutine(leo), leo);
  await family.giveCoins(leo, 3, "Fed the cat");
  const page = await openDevice(family, `/parent/children/${leo.id}`, { viewport: SIZES.tablet });
  await expect(text(page, "Fed the cat")).toBeVisible();

  await button(page, /^Thursday, January 7/).click();
  await button(sheet(page), /^Approve/).click();
  await button(sheet(page), "Close").click();
  await expect(balance(page, 8)).toBeVisible();

  await button(page, "All history").click();
  await expect(page.getByRole("radio", { name: "Leo" })).toBeChecked();
});
