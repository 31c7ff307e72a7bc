import { expect, test } from "@jest/globals";

import { addDays } from "../../domain/days.js";
import { avasFamily, MON, TUE, WED } from "../../test/avasFamily.js";

const LAPSES_TUESDAY = { premiumUntil: `${TUE}T00:00:00.000Z` };

test.each([
  ["children", 1, (family) => family.addChild()],
  ["routines", 3, (family, ava) => family.addRoutine(ava)],
  ["rewards", 5, (family) => family.addReward()],
  ["puzzles", 2, (family) => family.addPuzzle()],
])("a free family's %s stop at %i", async (table, limit, add) => {
  const { family, ava } = await avasFamily({ premiumUntil: null });
  while ((await family.list(table)).length < limit) await add(family, ava);
  await expect(add(family, ava)).rejects.toMatchObject({ status: 402, details: { table, limit } });
});

test("switching a routine back on counts against the limit, and deleting makes room", async () => {
  const { family, ava, morning } = await avasFamily({ premiumUntil: null });
  const { id } = await family.addRoutine(ava, { active: false });
  await family.addRoutine(ava);
  await family.addRoutine(ava);
  const switchOn = () => family.run("routine.save", { id, active: true });

  await expect(switchOn()).rejects.toMatchObject({ code: "free_limit" });
  await family.run("routine.delete", morning);
  await switchOn();
  expect((await family.get("routines", id)).active).toBe(true);
});

test("after a lapse the oldest child stays editable, and the other keeps using it all", async () => {
  const { family, ava } = await avasFamily(LAPSES_TUESDAY);
  const leo = await family.addChild({ name: "Leo" });
  const routine = await family.addRoutine(leo);
  const rename = ({ id }) => family.run("child.save", { id, name: "Renamed" });
  family.setClock(WED);

  await rename(ava);
  await expect(rename(leo)).rejects.toMatchObject({ code: "read_only", status: 402 });
  await family.complete(routine, leo);
  await family.giveCoins(leo, 1);
  await family.addDayOff(leo, TUE);
  await family.run("child.choose", { childId: leo.id, oneStepMode: true });
  expect(await family.get("children", leo.id)).toMatchObject({ coinBalance: 6, oneStepMode: true });
});

test("a command issued before the lapse has a week to arrive", async () => {
  const { family, ava } = await avasFamily(LAPSES_TUESDAY);
  const issued = { issuedAt: family.instantAt(MON, "20:00") };
  const arrive = () => family.run("child.save", { ...ava, id: crypto.randomUUID() }, issued);

  family.setClock(addDays(MON, 7));
  await arrive();
  family.setClock(addDays(TUE, 7));
  await expect(arrive()).rejects.toMatchObject({ code: "free_limit" });
});

test("premium has limits too, and the refusal names them", async () => {
  const { family } = await avasFamily();
  for (let count = 1; count < 50; count += 1) await family.addChild();
  await expect(family.addChild()).rejects.toThrow("The limit is 50 children.");
});
