import { button, heading, openTab, text } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";
import {
  shownAfter,
  tapNotification,
  withNotifications,
} from "../../test/browser/notifications.js";

// The clock starts at 07:20.
const banner = (page) => page.getByTestId("reminder-banner");
const timesAsked = (page) => page.evaluate(() => Notification.timesAsked);

test("acceptance check 12: with permission denied, Today explains it and routines still work", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const morning = await family.addRoutine(ava, { reminderTime: "08:00" });
  const page = await openDevice(family, "/", { permissions: [] });
  await expect(banner(page)).toContainText("Reminders are off");

  await page.goto(`/child/${ava.id}/routine/${morning.id}`);
  for (const { label } of morning.steps) await page.getByRole("checkbox", { name: label }).click();
  await button(page, "I'm done!").click();
  await expect.poll(() => family.getRun(morning, ava)).toMatchObject({ status: "submitted" });
});

test("the first reminder asks for permission, rings, and opens its routine", async ({
  family,
  openDevice,
}) => {
  const morning = await family.addRoutine(await family.addChild());
  const device = withNotifications({ permission: "default" });
  const page = await openDevice(family, `/parent/routines/${morning.id}`, device);
  await button(page, "Add reminder").click();
  await page.getByLabel("Reminder", { exact: true }).fill("08:00");
  expect(await timesAsked(page)).toBe(0);
  await button(page, "Save").click();
  await expect.poll(() => timesAsked(page)).toBe(1);
  await expect
    .poll(() => family.get("routines", morning.id))
    .toMatchObject({ reminderTime: "08:00" });

  expect(await shownAfter(page, "00:40:00")).toEqual(["Time for Morning. Ava can earn 5 coins."]);
  await tapNotification(page);
  await expect(page.getByRole("checkbox", { name: "Get dressed" })).toBeVisible();
});

test("a second device is invited, and is silent about what was done, paused or deleted", async ({
  family,
  openDevice,
}) => {
  const [ava, leo] = [await family.addChild(), await family.addChild({ name: "Leo" })];
  const add = (child, title) => family.addRoutine(child, { title, reminderTime: "08:00" });
  const [done, paused] = [await add(ava, "Morning"), await add(ava, "Piano")];
  await add(ava, "Tidy up");
  await add(leo, "Homework");
  const page = await openDevice(family, "/", withNotifications({ permission: "default" }));
  await button(banner(page), "Allow notifications").click();
  await expect(banner(page)).toBeHidden();
  expect(await shownAfter(page, "00:00:01")).toEqual([]);

  await family.finish(done, ava);
  await family.run("routine.save", { id: paused.id, active: false });
  await family.run("child.delete", { id: leo.id });
  await expect(text(page, "Homework")).toBeHidden();
  expect(await shownAfter(page, "00:41:00")).toEqual(["Time for Tidy up. Ava can earn 5 coins."]);
});

test("a reminder that siblings share asks who is there, then opens the routine", async ({
  family,
  openDevice,
}) => {
  const [ava, leo] = [await family.addChild(), await family.addChild({ name: "Leo" })];
  await family.addRoutine([ava, leo], { reminderTime: "08:00" });
  const page = await openDevice(family, `/child/${ava.id}`, withNotifications());
  await openTab(page, "Trophies");
  expect(await shownAfter(page, "00:41:00")).toEqual([
    "Time for Morning. Ava and Leo can earn 5 coins.",
  ]);

  await tapNotification(page);
  await button(page, /^Leo/).click();
  await expect(page.getByRole("checkbox", { name: "Get dressed" })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/child/${leo.id}/routine/`));
});

test("a device with reminders switched off stays silent", async ({ family, openDevice }) => {
  await family.addRoutine(await family.addChild(), { reminderTime: "08:00" });
  const page = await openDevice(family, "/parent/settings", withNotifications());
  const reminders = page.getByRole("switch", { name: "Routine reminders" });
  await expect(reminders).toBeChecked();
  await shownAfter(page, "00:00:01");

  await reminders.click();
  expect(await shownAfter(page, "00:41:00")).toEqual([]);
});

test("signing out leaves no reminder on show or to come", async ({ family, openDevice }) => {
  await family.addRoutine(await family.addChild(), { reminderTime: "08:00" });
  const page = await openDevice(family, "/", withNotifications());
  await openTab(page, "Settings");
  expect(await shownAfter(page, "00:41:00")).toHaveLength(1);

  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(heading(page, "Pennywren")).toBeVisible();
  expect(await shownAfter(page, "24:00:00")).toEqual([]);
});
