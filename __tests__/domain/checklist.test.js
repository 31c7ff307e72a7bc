import { expect, test } from "@jest/globals";

import { buildAgenda } from "../../domain/agenda.js";
import { avasFamily, MON, THU, TUE, WED } from "../../test/avasFamily.js";

const refusal = (code) => ({ code, status: 409 });

test("a submit needs every step", async () => {
  const { family, ava, morning } = await avasFamily();
  await family.tick(morning, ava, MON, morning.steps.slice(1));
  const submit = family.run("run.submit", family.keyOf(morning, ava));
  await expect(submit).rejects.toMatchObject(refusal("steps_missing"));
});

test("a tick needs a due routine, no later than tomorrow", async () => {
  const { family, ava, morning } = await avasFamily({ routine: { days: [2, 3] } });
  await expect(family.tick(morning, ava, MON)).rejects.toMatchObject(refusal("not_scheduled"));
  await expect(family.tick(morning, ava, WED)).rejects.toMatchObject(refusal("future_day"));
  await family.tick(morning, ava, TUE);
  expect(await family.list("runs")).toMatchObject([{ date: TUE, status: "in_progress" }]);
});

test("an untick removes only the ticks that its device had seen", async () => {
  const { family, ava, morning } = await avasFamily();
  const key = family.keyOf(morning, ava);
  const stepId = morning.steps[0].id;
  const here = await family.run("run.tick", { ...key, stepId });
  const elsewhere = await family.run("run.tick", { ...key, stepId });

  await family.run("run.untick", { ...key, tickIds: [here] });
  expect((await family.getRun(morning, ava)).checkedStepIds).toEqual([stepId]);
  await family.run("run.untick", { ...key, tickIds: [elsewhere] });
  expect((await family.getRun(morning, ava)).checkedStepIds).toEqual([]);
});

test("ticks, unticks and submits that reach a submitted run change nothing", async () => {
  const { family, ava, morning } = await avasFamily();
  await family.finish(morning, ava);
  const before = family.tables();
  const tickIds = (await family.getRun(morning, ava)).ticks.map((tick) => tick.id);

  await family.run("run.untick", { ...family.keyOf(morning, ava), tickIds });
  await family.finish(morning, ava);
  expect(family.tables()).toBe(before);
});

test("ticks follow their steps through renaming, reordering and deleting", async () => {
  const { family, ava, morning } = await avasFamily();
  const [a, b, c] = morning.steps;
  await family.tick(morning, ava, MON, [a, b]);
  const steps = [
    { ...a, label: "Renamed", order: 1 },
    { ...c, order: 0 },
  ];
  await family.run("routine.save", { id: morning.id, steps });

  const [item] = buildAgenda(family.timeline(ava), family.tables());
  expect(item).toMatchObject({ doneCount: 1, stepCount: 2 });
  expect(item.routine.steps.map((step) => step.id)).toEqual([c.id, a.id]);
  expect(item.run.checkedStepIds).toContain(a.id);
});

test.each([
  ["paused and repriced", "routine.save", { active: false, coinValue: 1 }],
  ["deleted", "routine.delete", {}],
])("work done offline on a routine since %s stands, at the value seen", async (_, type, edit) => {
  const { family, ava, morning } = await avasFamily();
  await family.run(type, { id: morning.id, ...edit });
  family.setClock(THU);
  for (const date of [MON, TUE, WED]) {
    const seen = { ...family.keyOf(morning, ava, date), routineRevision: morning.revision };
    for (const step of morning.steps) await family.run("run.tick", { ...seen, stepId: step.id });
    await family.run("run.submit", { ...seen, coinValue: 5 });
    await family.approve(morning, ava, date);
  }
  expect(family.balance(ava)).toBe(15);
  expect(family.streak(ava).current).toBe(3);
});

test("a device with the current routine cannot name its own coin value", async () => {
  const { family, ava, morning } = await avasFamily();
  await family.tick(morning, ava);
  const claim = { routineRevision: morning.revision, coinValue: 50 };
  await family.run("run.submit", { ...family.keyOf(morning, ava), ...claim });
  expect((await family.getRun(morning, ava)).coinValue).toBe(5);
});

test("a sent-back run keeps its ticks, and stays on the agenda through the next day", async () => {
  const { family, ava, morning } = await avasFamily();
  const agenda = () => buildAgenda(family.timeline(ava), family.tables());
  await family.finish(morning, ava);
  await family.reject(morning, ava, MON, { note: " Teeth again ", stepIds: [morning.steps[2].id] });
  await family.run("run.submit", { ...family.keyOf(morning, ava), round: 0 });

  family.setClock(TUE, "23:59");
  expect(agenda()).toMatchObject([
    { status: "sent_back", doneCount: 3, run: { status: "in_progress", note: "Teeth again" } },
    { status: "todo", key: { date: TUE } },
  ]);
  family.setClock(WED, "00:00");
  expect(agenda()).toMatchObject([{ status: "todo" }]);
});
