import { addDays } from "./days.js";

export const TROPHY_THRESHOLDS = [3, 7, 14, 30];

// Older than any day that Mark done reaches, so a mark is seldom thrown away.
const SETTLED_AFTER_DAYS = 10;

/**
 * Counts a timeline's streaks. A mark, { day, current, best }, is the count as of a settled day:
 * going on from it makes year five as cheap as day one. A command that changes a day at or before
 * the mark counts again without it. Returns the figures and the newest mark.
 */
export function countStreak(timeline, savedMark = null) {
  const { today } = timeline;
  let mark = markBefore(savedMark, today);
  let { current, best } = mark ?? { current: 0, best: 0 };
  let settledUntil = addDays(today, -SETTLED_AFTER_DAYS);

  const from = mark ? addDays(mark.day, 1) : timeline.firstDay;
  for (const { date, state } of timeline.daysIn(from, today)) {
    if (state === "complete") current += 1;
    if (state === "missed") current = 0;
    best = Math.max(best, current);
    // An open day turns into a missed one with no command, so no mark may pass it.
    if (state === "open") settledUntil = "";
    if (date <= settledUntil) mark = { day: date, current, best };
  }
  return { current, best, mark };
}

export function markBefore(mark, day) {
  return mark && mark.day < day ? mark : null;
}

export function trophyIdOf(childId, threshold) {
  return `${childId}:${threshold}`;
}
