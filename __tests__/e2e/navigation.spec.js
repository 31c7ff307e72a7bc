import { button, heading, openTab } from "../../test/browser/actions.js";
import { SIZES } from "../../test/browser/device.js";
import { expect, test } from "../../test/browser/fixtures.js";
import { resize } from "../../test/browser/tour.js";

async function takesFocus(control) {
  await control.focus();
  return control.evaluate((element) => element.matches(":focus"));
}

test("the keyboard stays out of a covered screen until it is uncovered", async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family);
  const onToday = await button(page, "Routines").elementHandle();
  await onToday.click();
  await expect(heading(page, "Routines")).toBeVisible();
  await expect.poll(() => takesFocus(onToday)).toBe(false);

  await button(page, "Back").click();
  await expect.poll(() => takesFocus(onToday)).toBe(true);
});

test("a child's screens stay open when a parent gives them a new colour", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const page = await openDevice(family, `/child/${ava.id}`);
  await expect(heading(page, /Ava/)).toBeVisible();
  await family.run("child.save", { id: ava.id, name: "Evie", color: "sky" });
  await expect(heading(page, /Evie/)).toBeVisible();
});

test("a tab keeps its place on rotation, and the keyboard stays out of the others", async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family);
  const onToday = await button(page, "Routines").elementHandle();
  await openTab(page, "Settings");
  await expect(heading(page, "Settings")).toBeVisible();
  expect(await takesFocus(onToday)).toBe(false);

  const first = page.getByRole("main").getByRole("button").first();
  await button(page, /^Sign out/).scrollIntoViewIfNeeded();
  await expect(first).not.toBeInViewport();
  for (const size of [SIZES.landscape, SIZES.phone]) await resize(page, size);
  await expect(first).not.toBeInViewport();
});

test("the browser's Back finds a list where it was left, and still works after a reload", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  for (let hour = 1; hour <= 9; hour += 1) {
    await family.addRoutine(ava, { title: `Job ${hour}`, startTime: `1${hour}:00` });
  }
  const page = await openDevice(family);
  const last = button(page, /^Job 9/);
  await button(page, "Routines").click();
  await expect(heading(page, "Routines")).toBeVisible();
  await expect(last).not.toBeInViewport();
  await last.click();
  await expect(heading(page, "Edit routine")).toBeVisible();

  await page.goBack();
  await expect(last).toBeInViewport();
  await page.goForward();
  await expect(heading(page, "Edit routine")).toBeVisible();

  await page.reload();
  await expect(heading(page, "Edit routine")).toBeVisible();
  await page.goBack();
  await expect(heading(page, "Routines")).toBeVisible();
});
