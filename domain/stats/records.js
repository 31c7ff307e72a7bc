import { dayOf } from "../days.js";
import { measureParts } from "./overview.js";
import { byRoutine } from "./routines.js";
import { earnedOn, tally } from "./tally.js";

/** Totals and bests over every day shown. A best is null until there is one. */
export function recordsOf(view) {
  const days = view.daysIn(view.shown);

  return {
    total: tally(days),
    dayCount: days.length,
    bestWeek: bestBy("done", measureParts(view, view.shown, days, "week")),
    bestMonth: bestBy("done", measureParts(view, view.shown, days, "month")),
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
