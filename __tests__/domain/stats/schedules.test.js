import { beforeEach, expect, test } from "@jest/globals";

import { EVERY_WEEKDAY } from "../../../domain/days.js";
import { calendarOf } from "../../../domain/stats/calendar.js";
import { feedOf } from "../../../domain/stats/feed.js";
import { linesOf } from "../../../domain/stats/lines.js";
import { byRoutine } from "../../../domain/stats/routines.js";
import { createMemoryFamily } from "../../../test/memoryFamily.js";
import { statsOf } from "../../../test/statsOf.js";

const january = (day) => `2027-01-${String(day).padStart(2, "0")}`;
let family;
let ava;

beforeEach(async () => {
  family = createMemoryFamily();
  ava = await family.addChild();
});

async function completeOn(routine, child, days) {
  for (const day of days) {
    family.setClock(january(day));
    await family.complete(routine, child);
  }
}

test.each([
  ["made daily", "routine.save", { days: EVERY_WEEKDAY }],
  ["paused", "routine.save", { active: false }],
  ["deleted", "routine.delete", {}],
])("two perfect weeks stay perfect once the routine is %s", async (_, type, change) => {
  const routine = await family.addRoutine(ava, { days: [1, 3, 5] });
  await completeOn(routine, ava, [4, 6, 8, 11, 13, 15]);
  family.setClock(january(18), "06:00");
  await family.run(type, { id: routine.id, ...change });

  const { overview, days } = statsOf(family, ava);
  for (const monday of [4, 11]) {
    expect(overview("week", january(monday)).total).toMatchObject({ done: 3, percent: 100 });
  }
  expect(family.streak(ava).current).toBe(6);
  expect(byRoutine(days("month"))).toMatchObject([{ routine: { title: "Morning" }, done: 6 }]);
});

test("the days before a routine was made do not count against it", async () => {
  family.setClock(january(7), "06:00");
  await completeOn(await family.addRoutine(ava), ava, [7, 8, 9, 10]);
  expect(statsOf(family, ava).overview("week").total).toMatchObject({ done: 4, counted: 4 });
});

test("days between scheduled ones are off, and the streak waits through them", async () => {
  family.setClock(january(7), "06:00");
  await completeOn(await family.addRoutine(ava, { days: [4, 6, 1] }), ava, [7, 9, 11]);
  expect(family.streak(ava).current).toBe(3);

  family.setClock(january(13));
  expect(family.streak(ava).current).toBe(3);
  const states = statsOf(family, ava)
    .days("week")
    .map(({ state }) => state);
  expect(states).toEqual(["complete", "off", "off"]);
});

test("days on which the app was never opened are missed", async () => {
  await completeOn(await family.addRoutine(ava), ava, [4, 5, 6]);
  family.setClock(january(9));

  const { overview, sources } = statsOf(family, ava);
  expect(overview("week").total).toMatchObject({ done: 3, counted: 5, open: 1 });
  expect(family.streak(ava)).toEqual({ current: 0, best: 3 });
  expect(sources.trophies).toMatchObject([{ threshold: 3, date: january(6) }]);
});

test("a day off given afterwards leaves the rate, for that child alone", async () => {
  const leo = await family.addChild({ name: "Leo" });
  const routine = await family.addRoutine([ava, leo]);
  for (const day of [4, 5, 7])
    for (const child of [ava, leo]) await completeOn(routine, child, [day]);
  await family.addDayOff(ava, january(6));

  expect(statsOf(family, ava).overview("week").total).toMatchObject({ done: 3, counted: 3 });
  expect(statsOf(family, leo).overview("week").total).toMatchObject({ done: 3, counted: 4 });
  expect([ava, leo].map((child) => family.streak(child).current)).toEqual([3, 1]);
});

test("a child with no routines has no rate, rather than 0%", () => {
  family.setClock("2027-02-03");
  const { overview, sources } = statsOf(family, ava);
  expect(overview("year").total).toMatchObject({ counted: 0, percent: null });
  expect(family.streak(ava)).toEqual({ current: 0, best: 0 });
  expect(sources.trophies).toEqual([]);
});

test.each([
  ["Sunday", 0, january(10)],
  ["Monday", 1, january(4)],
])(
  "with weeks from %s, the calendar and the chart agree on Sunday's",
  async (_, weekStartsOn, from) => {
    await completeOn(await family.addRoutine(ava), ava, [10]);
    const { view, span, overview } = statsOf(family, ava, { weekStartsOn });

    const { parts } = overview("month");
    const bar = parts.findIndex(({ done }) => done === 1);
    const row = calendarOf(view, span("month"))[bar];
    expect([parts[bar].from, row[0].date]).toEqual([from, from]);
    expect(row.filter(({ mark }) => mark === "complete")).toMatchObject([{ date: january(10) }]);
  },
);

test("a tick follows its step through a rename, a move and another's deletion", async () => {
  const routine = await family.addRoutine(ava);
  const [a, b, c] = routine.steps;
  await family.tick(routine, ava, january(4), [a, b]);
  const steps = [
    { ...c, order: 0 },
    { ...a, order: 1, label: "Put on my uniform" },
  ];
  await family.run("routine.save", { id: routine.id, steps });

  const { view, sources } = statsOf(family, ava);
  expect(linesOf(view.dayAt(january(4)), sources)).toMatchObject([
    { stepsDone: 1, stepCount: 2, leftSteps: [{ id: c.id }] },
  ]);
});

test("a run counts the coins the child saw, whatever the routine pays now", async () => {
  const routine = await family.addRoutine(ava, { coinValue: 15 });
  await family.finish(routine, ava);
  await family.run("routine.save", { id: routine.id, coinValue: 1 });
  family.setClock(january(12));
  await family.approve(routine, ava, january(4));

  const { overview } = statsOf(family, ava);
  expect([4, 12].map((day) => overview("week", january(day)).total.earned)).toEqual([15, 0]);
});

test("a run done a day early counts on its own day, and the coins still add up", async () => {
  await family.complete(await family.addRoutine(ava), ava, january(5));
  const { view, sources, overview } = statsOf(family, ava);
  expect(overview("all").total).toMatchObject({ done: 1, counted: 1, earned: 5 });
  expect(feedOf(view, sources).entries.map(({ balance }) => balance)).toEqual([5, 0]);
});
