import { expect, test } from "@jest/globals";

import { buildApprovals, minutesTaken } from "../../domain/approvals.js";
import { blankChild } from "../../domain/blankChild.js";
import { groupBreaks, isExcusedAlready, usualRanges } from "../../domain/daysOff.js";
import { copyOf } from "../../domain/routines.js";
import { title } from "../../domain/schemas/fields.js";
import { createMemoryFamily } from "../../test/memoryFamily.js";

async function household() {
  const family = createMemoryFamily();
  const ava = await family.addChild();
  const which = [await family.addRoutine(ava), ava];
  const lists = () => buildApprovals(family.tables(), { now: family.now(), today: family.today() });
  return { family, ava, which, lists };
}

test("a run that was ticked but never handed in is offered for as long as it can be marked done", async () => {
  const { family, which, lists } = await household();
  await family.tick(...which, family.today(), which[0].steps.slice(1));
  expect(lists().forgotten).toEqual([]);

  await family.tick(...which);
  family.setClock("2027-01-11");
  expect(lists().forgotten).toMatchObject([{ run: { date: "2027-01-04" } }]);
  family.setClock("2027-01-12");
  expect(lists().forgotten).toEqual([]);
});

test("a run that was sent back is a decision, and its second try claims no duration", async () => {
  const { family, which, lists } = await household();
  await family.finish(...which);
  await family.reject(...which);
  expect(lists()).toMatchObject({
    submitted: [],
    forgotten: [],
    recent: [{ outcome: "sentBack", canUndo: false }],
  });

  family.setClock("2027-01-04", "18:00");
  await family.finish(...which);
  expect(minutesTaken(lists().submitted[0].run)).toBeNull();
});

test("recent decisions are newest first, leave puzzles out, and go after three days", async () => {
  const { family, ava, which, lists } = await household();
  await family.complete(...which);
  await family.unlock(ava, await family.addPuzzle());
  family.setClock("2027-01-05");
  const purchaseId = await family.buy(ava, await family.addReward({ price: 1 }));
  await family.run("purchase.decline", { purchaseId });
  expect(lists().recent).toMatchObject([
    { outcome: "declined" },
    { outcome: "approved", canUndo: false },
  ]);

  family.setClock("2027-01-07");
  expect(lists().recent).toMatchObject([{ outcome: "declined" }]);
});

test.each(["2027-01-04", "2027-01-09", "2027-01-10"])(
  "on %s the weekend is the 9th and 10th",
  (today) => {
    expect(usualRanges(today).weekend).toEqual({ from: "2027-01-09", to: "2027-01-10" });
  },
);

test("siblings' matching days off are one break, and a covered day is not added twice", () => {
  const holiday = { childId: "ava", from: "2027-01-04", to: "2027-01-08", routineId: null };
  const skip = { childId: "ava", from: "2027-01-01", to: "2027-01-01", routineId: "morning" };
  const daysOff = [holiday, skip, { ...holiday, childId: "leo" }];
  expect(groupBreaks(daysOff, "2027-01-08")).toMatchObject({
    coming: [{ records: [{ childId: "ava" }, { childId: "leo" }] }],
    past: [{ routineId: "morning" }],
  });

  expect(isExcusedAlready({ ...holiday, routineId: "morning" }, daysOff)).toBe(true);
  expect(isExcusedAlready({ ...holiday, to: "2027-01-09" }, daysOff)).toBe(false);
  expect(isExcusedAlready({ ...skip, routineId: null }, daysOff)).toBe(false);
});

test("the copy of a routine with the longest title can be saved as it is", () => {
  const copy = copyOf({ title: "🛏".repeat(60) }, " (copy)");
  expect(title.parse(copy.title)).toBe(`${"🛏".repeat(53)} (copy)`);
});

test("eight children in a row each start with a look of their own", () => {
  const children = [];
  while (children.length < 8) children.push(blankChild(children));
  expect(new Set(children.flatMap(({ avatar, color }) => [avatar, color])).size).toBe(16);
});
