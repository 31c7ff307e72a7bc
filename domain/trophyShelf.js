import { dayOf, daysBetween } from "./days.js";
import { TROPHY_THRESHOLDS } from "./streaks.js";

// After this, a date needs its year.
const OLD_AFTER_DAYS = 300;

/** Every trophy: won, with its `earnedOn` day, or with the days `toGo`. One of those `isNext`. */
export function trophyShelf(trophies, { current, today, timeZone }) {
  const won = new Map(
    trophies.map((trophy) => [trophy.threshold, dayOf(trophy.earnedAt, timeZone)]),
  );
  const next = nextTrophyOf({ current }, trophies);
  return TROPHY_THRESHOLDS.map((threshold) => {
    const earnedOn = won.get(threshold);
    return earnedOn
      ? { threshold, earnedOn, isOld: daysBetween(earnedOn, today) > OLD_AFTER_DAYS }
      : { threshold, toGo: daysToGo(threshold, current), isNext: threshold === next.threshold };
  });
}

/** The next trophy to win and the complete days it still takes, or null once all are won. */
export function nextTrophyOf({ current }, trophies) {
  const threshold = TROPHY_THRESHOLDS.find(
    (days) => !trophies.some((trophy) => trophy.threshold === days),
  );
  return threshold ? { threshold, daysToGo: daysToGo(threshold, current) } : null;
}

function daysToGo(threshold, streak) {
  return Math.max(1, threshold - streak);
}
