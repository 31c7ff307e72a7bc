import { expect, test } from "@jest/globals";

import { addDays } from "../../../domain/days.js";
import { observationsOf } from "../../../domain/stats/observations.js";
import { nextTrophyOf } from "../../../domain/trophyShelf.js";
import { createMemoryFamily } from "../../../test/memoryFamily.js";
import { statsOf } from "../../../test/statsOf.js";

const DAYS = {
  "#": ["07:20", (family, which) => family.complete(...which)],
  L: ["07:45", (family, which) => family.complete(...which)],
  w: ["07:20", (family, which) => family.finish(...which)],
  t: ["07:20", (family, which) => family.tick(...which)],
  s: ["07:20", (family, which) => family.tick(...which, which[0].steps.slice(0, 2))],
  ".": ["07:20", () => {}],
};

/**
 * Each text is one routine's days from a Monday: done (#), done late (L), waiting (w), ticked but not
 * handed in (t), last step left (s) or untouched (.).
 */
async function observe(...texts) {
  const family = createMemoryFamily();
  const ava = await family.addChild();
  const lives = [];
  for (const text of texts) lives.push([await family.addRoutine(ava), text.replaceAll(" ", "")]);
  for (let index = 0; index < lives[0][1].length; index += 1) {
    const date = family.today();
    for (const [routine, letters] of lives) {
      const [time, act] = DAYS[letters[index]];
      family.setClock(date, time);
      await act(family, [routine, ava, date]);
    }
    family.setClock(addDays(date, 1));
  }
  const { view, span, sources } = statsOf(family, ava);
  return observationsOf(view, span("all"), nextTrophyOf(family.streak(ava), sources.trophies))
    .observations;
}

test.each([
  [
    "#s##### ##s#### ####s##",
    { kind: "step", step: { label: "Brush my teeth" }, times: 3, unfinished: 3 },
  ],
  ["#t##### ##t#### ####t##", { kind: "notHandedIn", count: 3 }],
  ["#####.# #####.# #####.#", { kind: "weekday", weekday: 6, done: 0, counted: 3, otherDone: 18 }],
  ["LLLLLLL LLLLLLL ####### ######", { kind: "earlier", count: 25, minute: 440 }],
  ["####### ####### LLLLLLL LLLLLL", { kind: "later", count: 25 }],
  [
    "#.#.#.# .#.#.#. ####### ######",
    { kind: "rising", done: 13, counted: 13, otherDone: 7, otherCounted: 14 },
  ],
  ["####### ####### .#.#.#. #.#.#.", { kind: "dipping", done: 6, counted: 13 }],
  ["####### ####", { kind: "trophy", threshold: 14, count: 3 }],
  ["#######", { kind: "steady", done: 7, counted: 7 }],
  ["#ww", { kind: "waiting", count: 2 }],
])("%s is noticed, with its evidence", async (days, expected) => {
  const observations = await observe(days);
  expect(observations.find(({ kind }) => kind === expected.kind)).toMatchObject(expected);
});

test("a routine well behind the others is named", async () => {
  expect(await observe("#######", "#.#.#.#")).toMatchObject([
    { kind: "trophy" },
    { kind: "hardest", done: 4, otherDone: 7 },
    { kind: "steady" },
  ]);
});

test.each([
  ["too few days", "s#s#s#"],
  ["what could be chance", "####s## ######s"],
])("nothing is read into %s", async (_, days) => {
  expect(await observe(days)).toEqual([]);
});

test("there are at most three, and good news keeps a place", async () => {
  const observations = await observe(
    "####### ####### ####### ######",
    "####### ####### ststst. ww....",
  );
  expect(observations.map(({ kind }) => kind)).toEqual(["steady", "waiting", "step"]);
});
