import { addDays, weekStartOf } from "./days.js";

const MONDAY = 1;

/** The stretches that a day off most often covers, as { from, to }. */
export function usualRanges(today) {
  const sunday = addDays(weekStartOf(today, MONDAY), 6);
  const tomorrow = addDays(today, 1);
  return {
    today: { from: today, to: today },
    tomorrow: { from: tomorrow, to: tomorrow },
    weekend: { from: addDays(sunday, -1), to: sunday },
    week: { from: today, to: addDays(today, 6) },
  };
}

export function covers({ from, to }, day) {
  return from <= day && day <= to;
}

/**
 * Each child has a record of their own. Those for the same days and routine are one break:
 * { key, from, to, routineId, records }. Coming breaks are soonest first, past ones latest first.
 */
export function groupBreaks(daysOff, today) {
  const breaks = new Map();
  for (const record of daysOff) {
    const { from, to, routineId } = record;
    const key = [from, to, routineId].join();
    if (!breaks.has(key)) breaks.set(key, { key, from, to, routineId, records: [] });
    breaks.get(key).records.push(record);
  }
  const sorted = [...breaks.keys()].sort().map((key) => breaks.get(key));
  return {
    coming: sorted.filter(({ to }) => to >= today),
    past: sorted.filter(({ to }) => to < today).reverse(),
  };
}

export function isExcusedAlready({ childId, routineId, from, to }, daysOff) {
  return daysOff
    .filter((off) => off.childId === childId && [null, routineId].includes(off.routineId))
    .some((off) => covers(off, from) && covers(off, to));
}
