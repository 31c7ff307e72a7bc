import { effectOf } from "../history.js";

/**
 * The figures of some days. `counted` is routines done or missed: those that wait for a parent or
 * are still open are in neither, and with none counted `percent` is null. A run's coins count on the
 * run's day, so over all days earned + adjusted - spent is the balance.
 */
export function tally(days) {
  const outcomes = { approved: 0, missed: 0, waiting: 0, open: 0 };
  const sums = { completeDays: 0, earned: 0, spent: 0, adjusted: 0 };
  for (const day of days) {
    if (day.state === "complete") sums.completeDays += 1;
    for (const { outcome } of day.routines) outcomes[outcome] += 1;
    sums.earned += earnedOn(day);
    for (const move of day.moves) {
      if (move.kind === "adjustment") sums.adjusted += move.amount;
      else sums.spent -= effectOf(move);
    }
  }
  const { approved, missed, waiting, open } = outcomes;
  return { ...completion(approved, approved + missed), waiting, open, ...sums };
}

export function earnedOn(day) {
  return day.runs.reduce((sum, run) => sum + run.coins, 0);
}

/** The completion of some of the days' `routines`. */
export function completionOf(items) {
  const count = (wanted) => items.filter(({ outcome }) => outcome === wanted).length;
  const done = count("approved");
  return completion(done, done + count("missed"));
}

export function completion(done, counted) {
  return { done, counted, percent: percentOf(done, counted) };
}

export function netCoins({ earned, adjusted, spent }) {
  return earned + adjusted - spent;
}

// Rounding never hides a miss behind 100%, nor an effort behind 0%.
function percentOf(done, counted) {
  if (counted === 0) return null;
  const percent = Math.round((100 * done) / counted);
  return done === 0 || done === counted ? percent : Math.min(99, Math.max(1, percent));
}
