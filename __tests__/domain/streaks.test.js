import { expect, test } from "@jest/globals";

import { addDays, eachDay } from "../../domain/days.js";
import { avasFamily, FRI, MON, SAT, THU, TUE, WED } from "../../test/avasFamily.js";

test("a day that waits for a parent neither counts nor breaks, until it is approved", async () => {
  const { family, ava, morning, completeOn, trophies } = await avasFamily();
  await completeOn(MON);
  family.setClock(TUE);
  await family.finish(morning, ava);
  await completeOn(WED);
  expect(family.streak(ava).current).toBe(2);
  expect(await trophies()).toEqual([]);

  await family.approve(morning, ava, TUE);
  expect(await family.get("children", ava.id)).toMatchObject({ currentStreak: 3, bestStreak: 3 });
  expect(await trophies()).toEqual([3]);
});

test("days with nothing scheduled are skipped", async () => {
  const { family, ava, completeOn } = await avasFamily({
    createdAt: `${THU}T00:00:00.000Z`,
    routine: { days: [4, 6, 1] },
  });
  await completeOn(THU, SAT, addDays(MON, 7));
  family.setClock(addDays(WED, 7));
  expect(family.streak(ava)).toEqual({ current: 3, best: 3 });
});

test("missed days end a streak with the app never opened, and the trophy stays", async () => {
  const { family, ava, completeOn, trophies } = await avasFamily();
  await completeOn(MON, TUE, WED);
  family.setClock(THU, "23:59");
  expect(family.streak(ava).current).toBe(3);
  family.setClock(SAT);
  expect(family.streak(ava)).toEqual({ current: 0, best: 3 });
  expect(await trophies()).toEqual([3]);
});

test("a day off given afterwards mends the gap, for that child alone", async () => {
  const { family, ava, morning, trophies } = await avasFamily();
  const leo = await family.addChild({ name: "Leo" });
  await family.run("routine.save", { id: morning.id, childIds: [ava.id, leo.id] });
  for (const day of [MON, TUE, THU]) {
    family.setClock(day);
    for (const child of [ava, leo]) await family.complete(morning, child);
  }
  await family.addDayOff(ava, WED);

  expect([family.streak(ava).current, family.streak(leo).current]).toEqual([3, 1]);
  expect(await trophies()).toEqual([3]);
});

test("a run that was sent back keeps its day open until the end of the next", async () => {
  const { family, ava, morning, completeOn } = await avasFamily();
  await completeOn(MON);
  family.setClock(TUE);
  await family.finish(morning, ava);
  await family.reject(morning, ava);
  await completeOn(WED);
  expect(family.streak(ava).current).toBe(2);
  family.setClock(THU);
  expect(family.streak(ava).current).toBe(1);
});

test("a trophy is earned once and never taken back", async () => {
  const { family, ava, morning, completeOn } = await avasFamily();
  await completeOn(MON, TUE, WED);
  const earned = await family.list("trophies");
  await family.undo(morning, ava);
  expect(family.streak(ava).best).toBe(2);
  family.setClock(WED, "18:00");
  await family.approve(morning, ava);
  expect(await family.list("trophies")).toEqual(earned);
});

test("a very late approval joins two old stretches", async () => {
  const { family, ava, morning, completeOn, trophies } = await avasFamily();
  await completeOn(MON, TUE);
  await family.finish(morning, ava, WED);
  await completeOn(...eachDay(THU, addDays(MON, 29)));
  expect(await trophies()).toEqual([3, 7, 14]);
  await family.approve(morning, ava, WED);
  expect(await trophies()).toEqual([3, 7, 14, 30]);
});

test("a routine added after its start time is offered at once and breaks no streak", async () => {
  const { family, ava, completeOn } = await avasFamily();
  await completeOn(MON);
  family.setClock(MON, "21:00");
  await family.addRoutine(ava, { title: "Make the bed" });
  expect(family.timeline(ava).dayAt(MON).routines).toHaveLength(2);
  family.setClock(TUE);
  expect(family.streak(ava).current).toBe(1);
});

test("a routine that reaches the server days late makes no misses", async () => {
  const { family, ava, morning } = await avasFamily({ routine: { active: false } });
  family.setClock(SAT, "06:00");
  const late = { ...morning, id: crypto.randomUUID(), active: true };
  await family.run("routine.save", late, { issuedAt: family.instantAt(WED, "06:00") });

  const states = [WED, THU, FRI, SAT].map((day) => family.timeline(ava).dayAt(day).state);
  expect(states).toEqual(["off", "off", "off", "open"]);
});

test("a rejection that syncs days late still gives the child their second go", async () => {
  const { family, ava, morning, completeOn } = await avasFamily();
  await family.finish(morning, ava);
  await completeOn(TUE, WED, THU);
  const { id: runId } = await family.getRun(morning, ava, MON);
  await family.run("run.reject", { runId, round: 0 }, { issuedAt: family.instantAt(MON, "20:00") });
  expect(family.timeline(ava).dayAt(MON).state).toBe("open");
});

test("moving the family's time zone east cuts a day short without breaking the streak", async () => {
  const { family, ava, completeOn } = await avasFamily();
  await completeOn(MON, TUE);
  family.setClock(WED, "14:00");
  await family.run("family.update", { timeZone: "Australia/Sydney" });
  expect((await family.get("children", ava.id)).currentStreak).toBe(2);
  expect(await family.list("daysOff")).toMatchObject([{ from: WED, to: WED }]);
});

test("a day that turns complete at midnight earns its trophy on a recount", async () => {
  const { family, ava, completeOn, trophies } = await avasFamily();
  await completeOn(MON, TUE);
  family.setClock(WED);
  await family.addRoutine(ava, { title: "Added too late for today" });
  await completeOn(WED);
  expect(await trophies()).toEqual([]);
  family.setClock(THU);
  await family.run("child.recount", ava);
  expect(await trophies()).toEqual([3]);
});
