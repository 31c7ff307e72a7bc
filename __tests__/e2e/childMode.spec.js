import { button, enterPin, heading, openTab, text } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";

const parentTabs = (page) => page.getByRole("tab", { name: "Approvals" });
const picker = (page) => heading(page, "Who's here?");
const pinScreen = (page) => heading(page, "Grown-ups only");
const IN_CHILD_MODE = { preferences: { isChildMode: true } };

test("a reload, the back button and a typed address all stay behind the PIN", async ({
  family,
  openDevice,
}) => {
  await family.addChild();
  const page = await openDevice(family);
  await openTab(page, "Settings");
  await openTab(page, "Today");
  await button(page, "Child view").click();
  await button(page, /^Ava/).click();
  await openTab(page, "Trophies");

  await page.reload();
  await expect(page.getByRole("tab", { name: "Trophies", selected: true })).toBeVisible();

  await page.goto("/parent/settings");
  await expect(pinScreen(page)).toBeVisible();
  await expect(page.getByText("Settings")).toHaveCount(0);

  await button(page, "Close").click();
  await expect(picker(page)).toBeVisible();
  await page.goBack();
  await expect(pinScreen(page)).toBeVisible();
  await expect(parentTabs(page)).toBeHidden();

  await enterPin(page);
  await expect(page.getByRole("tab", { name: "Settings", selected: true })).toBeVisible();
});

test("a parent's Undo is gone once the device is handed to a child", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  await family.finish(await family.addRoutine(ava), ava);
  const page = await openDevice(family);
  const undo = button(page.getByTestId("toast"), "Undo");
  await button(page, "Approve Morning for Ava").click();
  await expect(undo).toBeVisible();

  await button(page, "Child view").click();
  await button(page, /^Ava/).click();
  // Not a check that waits: the toast would go by itself in the end.
  expect(await undo.count()).toBe(0);
});

test("five wrong tries lock the PIN for a minute, through a restart", async ({
  family,
  openDevice,
}) => {
  const prepare = (context) => context.clock.install();
  const page = await openDevice(family, "/", { ...IN_CHILD_MODE, prepare });
  await button(page, "Grown-ups").click();
  for (const guess of ["1111", "2222", "3333"]) await enterPin(page, guess);
  await page.reload();
  for (const guess of ["4444", "5555"]) await enterPin(page, guess);
  await page.reload();
  await expect(text(page, /Too many tries/)).toBeVisible();
  await expect(button(page, "2")).toBeDisabled();

  await page.clock.fastForward(60_000);
  await enterPin(page);
  await expect(parentTabs(page)).toBeVisible();
});

test("only the newest tab of a browser holds the family", async ({ family, openDevice }) => {
  const first = await openDevice(family);
  await expect(parentTabs(first)).toBeVisible();
  const second = await first.context().newPage();
  await second.goto("/");
  await expect(parentTabs(second)).toBeVisible();

  await button(first, "Use it here").click();
  await expect(parentTabs(first)).toBeVisible();
  await expect(heading(second, "Pennywren is open in another tab")).toBeVisible();
});

test("an unknown address leads home", async ({ family, openDevice }) => {
  const page = await openDevice(family, "/no/such/page");
  await button(page, "Take me home").click();
  await expect(parentTabs(page)).toBeVisible();
});
