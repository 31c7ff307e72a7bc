import { field } from "../../test/browser/account.js";
import { button, enterPin, heading, text } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";
import { checkbox, dayOf, sheet } from "../../test/browser/parent.js";
import { fingersOf } from "../../test/browser/pointers.js";

const stepLabels = (page) =>
  page.getByRole("textbox", { name: /^Step/ }).evaluateAll((all) => all.map(({ value }) => value));
const middleOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
const question = (page) => heading(page, "Throw away your changes?");
const card = (page, name) => page.getByRole("group", { name, exact: true });

async function openEditor(page) {
  await button(page, /^Morning/).click();
  await button(page, "Edit routine").click();
  await expect(field(page, "Step 1")).toBeVisible();
}

async function liftStep(handle, pointer) {
  const atRest = await handle.boundingBox();
  await pointer.down(middleOf(atRest));
  await expect
    .poll(async () => (await handle.boundingBox()).height, "the step lifts")
    .toBeGreaterThan(atRest.height + 1);
}

async function dragStep(page, pointer, from, to) {
  const handles = page.getByTestId("step-handle");
  await button(page, "Add a step").scrollIntoViewIfNeeded();
  await handles.nth(from).hover();
  const target = await handles.nth(to).boundingBox();
  await liftStep(handles.nth(from), pointer);
  await pointer.moveTo(middleOf(target));
  await expect
    .poll(async () => (await handles.nth(to).boundingBox()).y, "the others make room")
    .not.toBe(target.y);
  await pointer.up();
}

test("a routine from scratch says what blocks Save, then saves every field", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  await family.addChild({ name: "Leo" });
  const page = await openDevice(family);
  await button(page, "Add routine for Ava").click();
  await button(page, "Start from scratch").click();

  await page.getByRole("radio", { name: "Weekends" }).click();
  for (const day of ["Saturday", "Sunday"]) await checkbox(page, day).click();
  await field(page, "Coins").fill("51");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Fill this in.",
    "Pick at least one.",
    "Enter 50 or less.",
    "Add at least one step.",
    "To save, add a title, pick a day, give from 1 to 50 coins and add a step.",
  ]);

  await field(page, "Title").fill("  Piano ");
  await page.getByRole("radio", { name: "Weekdays" }).click();
  await field(page, "Coins").fill("7");
  await field(page, "Starts").fill("17:15");
  await button(page, "Add reminder").click();
  await button(page, "Add a step").click();
  await expect(field(page, "Step 1")).toBeFocused();
  await field(page, "Step 1").fill("x".repeat(61));
  await expect(text(page, "Use 60 characters or fewer.")).toBeVisible();
  await field(page, "Step 1").fill("Wash hands");
  await page.keyboard.press("Enter");
  await expect(field(page, "Step 2")).toBeFocused();
  await page.keyboard.type("Play song");
  for (let letter = 0; letter < 4; letter += 1) await page.keyboard.press("ArrowLeft");
  await page.keyboard.type("my ");
  await button(page, "Options for step 2").click();
  await field(page, "Minutes").fill("15");
  await button(page, "Done").click();
  await expect(page.getByRole("alert")).toHaveCount(0);

  await button(page, /^Preview/).click();
  await expect(checkbox(sheet(page), "Play my song")).toBeVisible();
  await button(sheet(page), "Close").click();
  await field(page, "Step 2").press("Enter");
  await expect(field(page, "Step 3")).toBeEmpty();
  await button(page, "Save").click();

  await expect(button(dayOf(page), /^Piano, 5:15.PM, To do$/)).toBeVisible();
  await expect
    .poll(() => family.list("routines"))
    .toMatchObject([
      {
        title: "Piano",
        icon: "🎹",
        childIds: [ava.id],
        coinValue: 7,
        days: [1, 2, 3, 4, 5],
        startTime: "17:15",
        reminderTime: "17:15",
        steps: [
          { label: "Wash hands", icon: "🧼", seconds: null },
          { label: "Play my song", icon: "🎶", seconds: 900 },
        ],
      },
    ]);
});

test("steps move by drag and without, and another parent's edit holds", async ({
  family,
  openDevice,
}) => {
  const { id, steps } = await family.addRoutine(await family.addChild());
  const [dress, eat, brush] = steps.map(({ label }) => label);
  const page = await openDevice(family, "/", { hasTouch: true });
  const [finger] = await fingersOf(page);
  await openEditor(page);
  await family.run("routine.save", { id, coinValue: 9 });

  await dragStep(page, finger, 0, 2);
  await expect.poll(() => stepLabels(page)).toEqual([eat, brush, dress]);

  await button(page, "Options for step 2").press("Enter");
  await button(page, "Move up").press("Enter");
  await expect(button(page, "Move up")).toBeDisabled();
  await button(page, "Done").press("Enter");
  await expect.poll(() => stepLabels(page)).toEqual([brush, eat, dress]);

  await button(page, "Options for step 2").click();
  await button(page, "Remove step").click();
  await button(page, "Save").click();
  await expect
    .poll(() => family.get("routines", id))
    .toMatchObject({
      coinValue: 9,
      steps: [
        { ...steps[2], order: 0 },
        { ...steps[0], order: 1 },
      ],
    });
});

test("a step held at the screen's edge scrolls a long list, and drops at its far end", async ({
  family,
  openDevice,
}) => {
  const [first, ...rest] = Array.from({ length: 24 }, (_, index) => `Job ${index + 1}`);
  const steps = [first, ...rest].map((label) => [label, "⭐"]);
  const { id } = await family.addRoutine(await family.addChild(), { steps });
  const page = await openDevice(family, `/parent/routines/${id}`, { hasTouch: true });
  const [finger] = await fingersOf(page);
  const handle = page.getByTestId("step-handle").first();
  const belowTheList = button(page, "Add a step");
  await handle.hover();
  await expect(belowTheList).not.toBeInViewport();

  const { x } = middleOf(await handle.boundingBox());
  await liftStep(handle, finger);
  await finger.moveTo({ x, y: page.viewportSize().height - 10 });
  await expect(belowTheList).toBeInViewport();
  await finger.up();

  await expect.poll(() => stepLabels(page)).toEqual([...rest, first]);
  await expect(field(page, "Step 24")).toBeInViewport();
  await button(page, "Save").click();
  await expect
    .poll(async () => (await family.get("routines", id)).steps.map(({ label }) => label))
    .toEqual([...rest, first]);
});

test("leaving an editor asks first, but only when something would be lost", async ({
  family,
  openDevice,
}) => {
  await family.addRoutine(await family.addChild());
  const page = await openDevice(family);
  await openEditor(page);
  await button(page, "Close").click();

  await openEditor(page);
  await field(page, "Title").fill("Early start");
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Title")).toHaveValue("Early start");

  const wentBack = page.goBack();
  await expect(question(page)).toBeVisible();

  await button(page, "Discard changes").click();
  await wentBack;
  await expect(button(dayOf(page), /^Morning/)).toBeVisible();
  await expect(page).toHaveURL("/parent");
});

test("an edit survives the lock after five idle minutes", async ({ family, openDevice }) => {
  await family.addRoutine(await family.addChild());
  const page = await openDevice(family, "/parent", {
    preferences: { isChildMode: true },
    prepare: (context) => context.clock.install(),
  });
  await enterPin(page);
  await openEditor(page);
  await field(page, "Title").fill("Early start");
  await field(page, "Step 3").fill("Floss");

  await page.clock.fastForward("05:10");
  await expect(heading(page, "Who's here?")).toBeVisible();
  await expect(field(page, "Title")).toBeHidden();
  await button(page, "Grown-ups").click();
  await enterPin(page);

  await field(page, "Step 3").click();
  await expect(field(page, "Step 3")).toHaveValue("Floss");
  await button(page, "Save").click();
  await expect(button(dayOf(page), /^Early start/)).toBeVisible();
});

test("routines are duplicated, switched off and deleted within the free plan", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  for (const title of ["Morning", "Homework", "Bedtime"]) await family.addRoutine(ava, { title });
  const page = await openDevice(family);
  await button(page, "Routines").click();
  await button(page, "More for Morning").click();
  await button(page, "Duplicate").click();
  await button(page, "Save").click();
  const copy = card(page, "Morning (copy)");
  await expect(copy.getByRole("switch", { name: "On for Ava" })).toBeChecked();

  await expect.poll(() => family.list("routines")).toHaveLength(4);
  await family.setPremium(family.now());
  await button(copy, /Read-only/).click();
  await expect(button(page, "Save")).toBeHidden();
  await button(page, "Switch off").click();
  await copy.getByRole("switch", { name: "Off for Ava" }).click();
  await expect(heading(page, "Pennywren Premium")).toBeVisible();
  await button(page, "Close").click();
  await expect(copy.getByRole("switch")).not.toBeChecked();

  await button(page, "More for Homework").click();
  await button(page, "Delete routine").click();
  await expect(heading(page, "Delete Homework?")).toBeVisible();
  await button(page, "Delete").click();
  await expect(card(page, "Homework")).toBeHidden();
  await copy.getByRole("switch").click();
  await expect(copy.getByRole("switch")).toBeChecked();
});
