import { beforeAll, describe, expect, test } from "@jest/globals";

import { calendarOf } from "../../../domain/stats/calendar.js";
import { coinSumSince, feedOf } from "../../../domain/stats/feed.js";
import { countPuzzlesFinished, recordsOf } from "../../../domain/stats/records.js";
import { byRoutine, finishTimeOf, stepsLeftOf } from "../../../domain/stats/routines.js";
import { spendingOf } from "../../../domain/stats/spending.js";
import { completion } from "../../../domain/stats/tally.js";
import { createMemoryFamily } from "../../../test/memoryFamily.js";
import { playScriptedMonth, SCRIPT_START } from "../../../test/scriptedMonth.js";
import { statsOf } from "../../../test/statsOf.js";

const DECEMBER = ["month", "2026-12-01"];
let premium;
let free;

beforeAll(async () => {
  const family = createMemoryFamily({ createdAt: SCRIPT_START });
  const { ava } = await playScriptedMonth(family);
  family.setClock("2027-01-07");
  premium = statsOf(family, ava);
  free = statsOf(family, ava, { isPremium: false });
});

function marksOn({ view, span }, dayNumbers) {
  const cells = calendarOf(view, span(...DECEMBER))
    .flat()
    .filter(Boolean);
  return dayNumbers.map((number) => cells[number - 1].mark);
}

test("a month has its rate, its coins and the month before", () => {
  expect(premium.overview(...DECEMBER)).toMatchObject({
    total: { done: 49, counted: 55, percent: 89, waiting: 1, earned: 201, spent: 20, adjusted: 10 },
    before: { from: "2026-11-01", percent: 50 },
  });
});

test("the calendar tells five kinds of day apart", () => {
  expect(marksOn(premium, [1, 4, 12, 25, 30])).toEqual([
    "complete",
    "some",
    "missed",
    "off",
    "waiting",
  ]);
});

test("a declined purchase is not spending", () => {
  expect(spendingOf(premium.days(...DECEMBER))).toMatchObject([
    { title: "Movie night", times: 2, coins: 16 },
    { kind: "puzzle", times: 1, coins: 4 },
  ]);
});

test("only runs that were begun say which step gets left", () => {
  const { routine, items } = byRoutine(premium.days(...DECEMBER)).at(-1);
  expect(stepsLeftOf(routine, items)).toMatchObject({
    unfinished: 4,
    steps: [{ step: { label: "Tidy my toys" }, times: 4 }],
  });
});

test("the best week is the one with the most done, and then the fewest missed", () => {
  expect(recordsOf(premium.view)).toMatchObject({
    total: { done: 68, completeDays: 28, earned: 284 },
    bestWeek: { from: "2026-12-28", done: 13, counted: 13 },
    bestMonth: { from: "2026-12-01" },
    mostDone: { routine: { title: "Morning" }, done: 40 },
  });
});

test("the feed pages, filters and starts at any day with the right balance", () => {
  const { view, sources } = premium;
  const { entries, hasMore } = feedOf(view, sources, {
    filter: "out",
    until: "2026-12-20",
    limit: 1,
  });
  expect(hasMore).toBe(true);
  expect(entries).toMatchObject([
    { day: { date: "2026-12-20" }, lines: [{ coins: -8 }], balance: 162 },
  ]);
});

test("a child's feed shows no misses, and their sum leads to their balance", () => {
  const { view, sources } = premium;
  const lines = feedOf(view, sources, { filter: "child" }).entries.flatMap((entry) => entry.lines);
  const outcomes = lines.filter(({ kind }) => kind === "routine").map(({ outcome }) => outcome);
  expect(new Set(outcomes)).toEqual(new Set(["approved", "waiting"]));
  expect(coinSumSince(view, "2026-12-21", 274)).toMatchObject({
    had: 162,
    got: 116,
    spent: 4,
    balance: 274,
  });
});

describe("on the free plan", () => {
  test("the thirtieth day back is shown, and the one before it is locked", () => {
    expect(free.days("all")).toHaveLength(30);
    expect(marksOn(free, [4, 8, 9])).toEqual(["locked", "locked", "complete"]);
    expect(free.view.dayAt("2026-12-08")).toBeNull();
    expect(feedOf(free.view, free.sources).entries.at(-1).day.date).toBe("2026-12-09");
  });

  test("locked days are in no figure, and a locked week is not a zero", () => {
    const { total, parts } = free.overview(...DECEMBER);
    expect(total).toMatchObject({ from: "2026-12-09", isCutShort: true, done: 34, counted: 39 });
    expect(parts[0]).toMatchObject({ isLocked: true, percent: null });

    const progress = ["2026-12-08T12:00Z", "2026-12-09T12:00Z", null].map((completedAt) => ({
      completedAt,
    }));
    expect([free, premium].map(({ view }) => countPuzzlesFinished(view, progress, "UTC"))).toEqual([
      1, 2,
    ]);
  });

  test("a month is not compared with one that is partly locked", () => {
    expect(free.overview("month").before).toBeNull();
    expect(free.overview("week").before).toMatchObject({ percent: 100 });
  });
});

test("rounding never reaches 100% with a miss, nor 0% with something done", () => {
  expect(
    [completion(999, 1000), completion(1, 1000), completion(0, 3)].map(({ percent }) => percent),
  ).toEqual([99, 1, 0]);
});

test("one very late finish does not move the usual time, and Mark done has no time", () => {
  const items = [440, 445, 450, 1900, null].map((finishMinute) => ({
    run: { status: "approved", finishMinute },
  }));
  const { count, usual, bands } = finishTimeOf(items);
  expect([count, usual]).toEqual([4, 448]);
  expect(bands.map(({ times }) => times)).toEqual([0, 0, 1, 1, 1, 0, 0, 0, 1]);
  expect(finishTimeOf(items.slice(2))).toBeNull();
});
