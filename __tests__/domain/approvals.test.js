import { expect, test } from "@jest/globals";

import { addDays } from "../../domain/days.js";
import { avasFamily, MON, TUE, WED } from "../../test/avasFamily.js";

test("an approval pays once", async () => {
  const { family, ava, morning } = await avasFamily();
  await family.complete(morning, ava);
  await expect(family.approve(morning, ava)).rejects.toMatchObject({ code: "already_decided" });
  expect(family.balance(ava)).toBe(5);
});

test("a late approval completes the run's own day", async () => {
  const { family, ava, morning } = await avasFamily();
  family.setClock(MON, "19:00");
  await family.finish(morning, ava);
  family.setClock(WED);
  expect(family.timeline(ava).dayAt(MON).state).toBe("waiting");
  await family.approve(morning, ava, MON);
  expect(family.timeline(ava).dayAt(MON).state).toBe("complete");
});

test("a run pays what it was worth when first submitted", async () => {
  const { family, ava, morning } = await avasFamily({ routine: { coinValue: 15 } });
  await family.finish(morning, ava);
  await family.run("routine.save", { id: morning.id, coinValue: 1 });
  await family.reject(morning, ava);
  await family.complete(morning, ava);
  expect(family.balance(ava)).toBe(15);
  expect(family.timeline(ava).dayAt(MON).runs).toMatchObject([{ coins: 15 }]);
});

test("undo stops at 0, and approving again pays only the difference", async () => {
  const { family, ava, morning } = await avasFamily();
  const puzzle = await family.addPuzzle({ price: 4 });
  const balances = [];
  for (const step of [
    () => family.complete(morning, ava),
    () => family.unlock(ava, puzzle),
    () => family.undo(morning, ava),
    () => family.approve(morning, ava),
  ]) {
    await step();
    balances.push(family.balance(ava));
  }
  expect(balances).toEqual([5, 1, 0, 1]);
});

test("undo's 24 hours go by when the parent acted, not when it arrives", async () => {
  const { family, ava, morning, completeOn } = await avasFamily();
  await completeOn(MON);
  const { id: runId } = await family.getRun(morning, ava);
  const undoAt = (time) =>
    family.run("run.undo", { runId }, { issuedAt: family.instantAt(TUE, time) });
  family.setClock(WED);

  await expect(undoAt("12:01")).rejects.toMatchObject({ code: "too_late_to_undo" });
  await undoAt("12:00");
  expect(family.balance(ava)).toBe(0);
});

test("a rejection meant for an earlier round is refused", async () => {
  const { family, ava, morning } = await avasFamily();
  await family.finish(morning, ava);
  await family.reject(morning, ava);
  await family.finish(morning, ava);
  await expect(family.reject(morning, ava, MON, { round: 0 })).rejects.toMatchObject({
    status: 409,
  });
});

test("mark done ticks, submits and approves, up to seven days back", async () => {
  const { family, ava, morning } = await avasFamily();
  const markDone = (date) => family.run("run.markDone", family.keyOf(morning, ava, date));
  family.setClock(addDays(TUE, 7));

  await expect(markDone(MON)).rejects.toMatchObject({ code: "too_late_to_mark" });
  await expect(markDone(addDays(WED, 7))).rejects.toMatchObject({ code: "future_day" });
  await markDone(TUE);
  await expect(markDone(TUE)).rejects.toMatchObject({ code: "already_decided" });
  expect(await family.getRun(morning, ava, TUE)).toMatchObject({
    status: "approved",
    checkedStepIds: morning.steps.map((step) => step.id),
  });
  expect(family.balance(ava)).toBe(5);
});
