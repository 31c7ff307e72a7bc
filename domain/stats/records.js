import { dayOf } from "../days.js";
import { TROPHY_THRESHOLDS } from "../streaks.js";
import { measureParts } from "./overview.js";
import { byRoutine } from "./routines.js";
import { earnedOn, tally } from "./tally.js";

/** Totals and bests over every day shown. A best is null until there is one. */
export function recordsOf(view) {
  const days = view.daysIn(view.shown);

  return {
    total: tally(days),
    dayCount: days.length,
    bestWeek: bestBy("done", measureParts(view, view.shown, "week")),
    bestMonth: bestBy("done", measureParts(view, view.shown, "month")),
    bestCoinDay: bestBy(
      "earned",
      days.map((day) => ({ from: day.date, to: day.date, earned: earnedOn(day), percent: null })),
    ),
    mostDone: bestBy("done", byRoutine(days)),
  };
}

export function countPuzzlesFinished(view, progress, timeZone) {
  return progress.filter(
    ({ completedAt }) => completedAt && !view.isLocked(dayOf(completedAt, timeZone)),
  ).length;
}

/** The next trophy to win and the complete days it still takes, or null once all are won. */
export function nextTrophyOf(streak, trophies) {
  const threshold = TROPHY_THRESHOLDS.find(
    (days) => !trophies.some((trophy) => trophy.threshold === days),
  );
  return threshold ? { threshold, daysToGo: Math.max(1, threshold - streak.current) } : null;
}

// By amount and not by rate, or a week of 1 of 1 would beat 20 of 21. A tie goes to the one with
// fewer misses, then to the latest.
function bestBy(figure, candidates) {
  return candidates
    .filter((candidate) => candidate[figure] > 0)
    .reduce((best, next) => {
      const lead = best ? next[figure] - best[figure] || next.percent - best.percent : 0;
      return lead >= 0 ? next : best;
    }, null);
}
