import { button, enterPin, heading, text } from "../../test/browser/actions.js";
import {
  checklistPath,
  createMorningFamily,
  heard,
  listenIn,
  step,
  tapLater,
} from "../../test/browser/checklist.js";
import { SIZES } from "../../test/browser/device.js";
import { expect, test } from "../../test/browser/fixtures.js";

const TABLET = { hasTouch: true, prepare: listenIn, preferences: { isChildMode: true } };
const TIMED = {
  steps: [
    ["Brush my teeth", "🪥", 120],
    ["Get dressed", "👕"],
  ],
};

/** With the page's clock held, so that a busy machine can't pull the two taps apart. */
async function doubleTap(target) {
  const page = target.page();
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(150);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
}

async function pressByKeyboard(target, key) {
  const { keyboard } = target.page();
  await expect(async () => {
    await keyboard.press("Tab");
    expect(await target.evaluate((element) => element === document.activeElement)).toBe(true);
  }).toPass({ intervals: [0] });
  await keyboard.press(key);
}

test("a child finishes the list by touch, and a parent approves it on the spot", async ({
  server,
  openDevice,
}) => {
  const family = await createMorningFamily(server);
  const page = await openDevice(family, "/", TABLET);
  await button(page, "Ava, 1 to do: Morning").tap();
  await doubleTap(button(page, "Morning, 3 steps, 5 coins"));
  await expect(page.getByRole("progressbar", { name: "0 of 3 steps done" })).toBeVisible();

  await doubleTap(step(page, "Brush my teeth"));
  await expect(step(page, "Brush my teeth")).toBeChecked();
  await expect(step(page, "Get dressed")).toHaveAttribute("aria-current", "step");
  await button(page, "Read aloud: Get dressed").tap();
  await expect.poll(() => heard(page, "said")).toEqual(["Get dressed"]);
  await step(page, "Get dressed").tap();
  await step(page, "Eat breakfast").tap();
  await expect(button(page, "I'm done!")).toBeEnabled();
  await expect
    .poll(() => heard(page, "played"))
    .toMatchObject([{ rate: 1 }, { rate: expect.closeTo(1.5) }, { rate: 2 }]);

  await tapLater(step(page, "Brush my teeth"));
  await expect(button(page, "I'm done!")).toBeDisabled();
  await tapLater(step(page, "Brush my teeth"));
  await doubleTap(button(page, "I'm done!"));
  await expect(text(page, /^5 coins are on their way/)).toBeVisible();

  await button(page, /Approve now/).tap();
  await enterPin(page, "9876");
  await expect(text(page, "That's not it")).toBeVisible();
  await enterPin(page);
  await expect(text(page, "5 coins are yours!")).toBeVisible();
  await button(page, "Back to my day").tap();
  await expect(heading(page, "All done for today!")).toBeVisible();
  await expect(button(page, /^5 coins/)).toBeVisible();
  expect(await heard(page, "announced")).toEqual([
    "You did it, Ava! 5 coins are on their way",
    "You earned 5 coins!",
  ]);
  await expect.poll(() => family.get("children", family.ava.id)).toMatchObject({ coinBalance: 5 });

  await button(page, /Switch to someone else/).tap();
  await button(page, "Grown-ups").tap();
  await expect(heading(page, "Grown-ups only")).toBeVisible();
});

test("one step at a time: each is read aloud, a skipped one comes round, and the mode is kept", async ({
  server,
  openDevice,
}) => {
  const family = await createMorningFamily(server, { child: { readAloud: true } });
  const page = await openDevice(family, checklistPath(family.ava, family.morning), TABLET);
  const lastSaid = async () => (await heard(page, "said")).at(-1);
  await button(page, "One step at a time").tap();
  await expect
    .poll(() => family.get("children", family.ava.id))
    .toMatchObject({ oneStepMode: true });
  await page.reload();
  await expect.poll(lastSaid).toBe("Get dressed");

  await button(page, "Skip for now").tap();
  await expect.poll(lastSaid).toBe("Eat breakfast");
  await doubleTap(button(page, "Did it!"));
  await expect(step(page, "Brush my teeth")).not.toBeChecked();
  await button(page, "Go back a step").tap();
  await expect(step(page, "Eat breakfast")).toBeChecked();
  await tapLater(button(page, "Next"));
  await step(page, "Brush my teeth").tap();
  await expect(step(page, "Get dressed")).toBeVisible();
  await expect(button(page, "Skip for now")).toBeDisabled();

  await doubleTap(button(page, "Did it!"));
  await tapLater(button(page, "I'm done!"));
  await expect.poll(lastSaid).toBe("You did it, Ava! 5 coins are on their way");
  await button(page, "Back to my day").tap();
  await expect(button(page, /^Morning, Waiting for a grown-up/)).toBeVisible();
});

test("a routine is finished by keyboard alone, in silence when sound is off", async ({
  server,
  openDevice,
}) => {
  const family = await createMorningFamily(server);
  const page = await openDevice(family, "/who", {
    prepare: listenIn,
    preferences: { sound: false },
  });
  await pressByKeyboard(button(page, /^Ava/), "Enter");
  await pressByKeyboard(button(page, /^Morning/), "Enter");
  for (const { label } of family.morning.steps) await pressByKeyboard(step(page, label), "Space");
  await pressByKeyboard(button(page, "I'm done!"), "Enter");
  await pressByKeyboard(button(page, "Back to my day"), "Enter");

  await expect(heading(page, "All done for today!")).toBeVisible();
  await expect
    .poll(() => family.getRun(family.morning, family.ava))
    .toMatchObject({ status: "submitted" });
  expect(await heard(page, "played")).toEqual([]);
});

test("a timer pauses, outlives a sibling's turn, chimes once and ticks nothing", async ({
  server,
  openDevice,
}) => {
  const family = await createMorningFamily(server, { routine: TIMED });
  await family.addChild({ name: "Leo", avatar: "🦖", color: "teal" });
  const page = await openDevice(family, `/who?routineId=${family.morning.id}`, TABLET);
  const chimes = async () => (await heard(page, "played")).filter(({ seconds }) => seconds > 1.5);
  await button(page, /^Ava/).tap();
  await button(page, "Start the timer for Brush my teeth, 2 min").tap();
  await page.clock.fastForward(60_000);
  await button(page, /^Pause the timer/).tap();
  const paused = await button(page, /^Carry on the timer .* (1:00|0:\d\d) left/).textContent();
  await page.clock.fastForward(600_000);
  await page.reload();
  await expect(button(page, /^Carry on the timer/)).toHaveText(paused);
  await button(page, /^Carry on the timer/).tap();

  await button(page, /Switch to someone else/).tap();
  await button(page, /^Leo/).tap();
  await expect(heading(page, "Nothing to do today")).toBeVisible();
  await page.clock.fastForward(60_000);
  await expect.poll(chimes).toHaveLength(1);

  await button(page, /Switch to someone else/).tap();
  await button(page, /^Ava/).tap();
  await button(page, /^Morning/).tap();
  await expect(button(page, /^Ding!/)).toBeVisible();
  await expect(step(page, "Brush my teeth")).not.toBeChecked();
  expect(await chimes()).toHaveLength(1);
});

test("ticking a timed step moves no other step under the finger", async ({
  server,
  openDevice,
}) => {
  const family = await createMorningFamily(server, { routine: TIMED });
  const page = await openDevice(family, checklistPath(family.ava, family.morning), TABLET);
  await expect(button(page, /^Start the timer/)).toBeVisible();
  const before = await step(page, "Get dressed").boundingBox();
  await step(page, "Brush my teeth").tap({ position: { x: 40, y: 40 } });
  await expect(button(page, /^Start the timer/)).toBeHidden();
  expect(await step(page, "Get dressed").boundingBox()).toEqual(before);
});

test("a run sent back keeps its ticks, reads the note and points at the step", async ({
  server,
  openDevice,
}) => {
  const family = await createMorningFamily(server);
  const { ava, morning } = family;
  await family.finish(morning, ava);
  await family.reject(morning, ava, family.today(), {
    note: "Socks too!",
    stepIds: [morning.steps[0].id],
  });
  const page = await openDevice(family, `/who?routineId=${morning.id}`, TABLET);
  await button(page, /^Ava/).tap();
  await button(page, "Back").tap();
  await button(page, /^Morning, Have another look/).tap();

  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(3);
  await expect(page.getByRole("checkbox").filter({ hasText: "Look again" })).toHaveAccessibleName(
    "Get dressed",
  );
  await button(page, /^Read aloud.*Socks too!/).tap();
  await expect
    .poll(() => heard(page, "said"))
    .toEqual(["Nearly there! Have another look. Socks too!"]);

  await step(page, "Get dressed").tap();
  await expect(text(page, "Look again")).toHaveCount(0);
  await button(page, "I'm done!").tap();
  await expect
    .poll(() => family.getRun(morning, ava))
    .toMatchObject({ status: "submitted", round: 1 });
});

test('with 40 long steps at 200% text, the next step and "I\'m done!" stay in view', async ({
  server,
  openDevice,
}) => {
  const steps = Array.from({ length: 40 }, (_, index) => [
    `${index + 10} Put the library books and the swimming things by the door`,
    "🎒",
  ]);
  const family = await createMorningFamily(server, { routine: { steps } });
  const { ava, morning } = family;
  await family.tick(morning, ava, family.today(), morning.steps.slice(0, 30));
  const page = await openDevice(family, checklistPath(ava, morning), {
    largeText: true,
    viewport: SIZES.small,
  });
  await expect(step(page, steps[30][0])).toBeInViewport({ ratio: 0.7 });
  await step(page, steps[30][0]).click();

  for (const size of [SIZES.small, SIZES.landscape]) {
    await page.setViewportSize(size);
    await expect(step(page, steps[31][0])).toBeInViewport({ ratio: 0.7 });
    await expect(button(page, "I'm done!")).toBeInViewport({ ratio: 1 });
  }
});
