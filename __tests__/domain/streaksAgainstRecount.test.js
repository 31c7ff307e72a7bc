import { expect, test } from "@jest/globals";
import fc from "fast-check";

import { countStreak } from "../../domain/streaks.js";
import { anyLife, playLife } from "../../test/randomLife.js";

const DAY_MS = 86_400_000;
const dateOf = (time) => new Date(time).toISOString().slice(0, 10);

// Counts from the raw runs, a day at a time, sharing no code with the timeline.
function recount(tables, childId, today) {
  const streak = { current: 0, best: 0 };
  for (let time = Date.parse("2027-01-04"); dateOf(time) <= today; time += DAY_MS) {
    const runs = runsThatCount(tables, childId, time, today);
    const isPending = (run) =>
      run &&
      (run.status !== "in_progress" || dateOf(Date.parse(run.decidedAt ?? 0) + DAY_MS) >= today);
    if (runs.length > 0 && runs.every((run) => run?.status === "approved")) streak.current += 1;
    else if (dateOf(time) < today && !runs.every(isPending)) streak.current = 0;
    streak.best = Math.max(streak.best, streak.current);
  }
  return streak;
}

function runsThatCount({ routines, runs, daysOff }, childId, time, today) {
  const date = dateOf(time);
  return [...routines.values()].flatMap(({ id, periods }) => {
    const run = runs.get(`${id}:${childId}:${date}`);
    if (run && run.status !== "in_progress") return [run];

    const period = periods.filter(({ from }) => from <= date).pop();
    if (!period?.active || !period.childIds.includes(childId)) return [];
    if (!period.days.includes(new Date(time).getUTCDay())) return [];
    if (date < today && date < period.missableFrom) return [];
    const isOff = [...daysOff.values()]
      .filter((off) => off.childId === childId && (off.routineId ?? id) === id)
      .some(({ from, to }) => from <= date && date <= to);
    return isOff ? [] : [run];
  });
}

test("after every step of any life, streaks and trophies match a naive recount", async () => {
  let longest = 0;
  let before;

  function check(family) {
    const tables = family.tables();
    for (const child of tables.children.values()) {
      const expected = recount(tables, child.id, family.today());
      const { current, best } = countStreak(family.timeline(child), child.streakMark);
      expect({ current, best }).toEqual(expected);

      const stored = before?.children.get(child.id);
      if (stored && stored.bestStreak !== child.bestStreak) expect(child.bestStreak).toBe(best);
      const owed = [3, 7, 14, 30].filter((days) => days <= child.bestStreak);
      expect(owed.filter((days) => !tables.trophies.has(`${child.id}:${days}`))).toEqual([]);
      longest = Math.max(longest, best);
    }
    before = tables;
  }

  const holds = fc.asyncProperty(anyLife, async (life) => void (await playLife(life, check)));
  await fc.assert(holds, { seed: 20270104, numRuns: 40 });
  expect(longest).toBeGreaterThanOrEqual(7);
});
