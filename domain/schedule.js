import { addDays, dayOf, later, minutesInto, minutesOf, weekdayOf } from "./days.js";

// A routine's `periods` are its schedule history, oldest first:
// { from, missableFrom, active, days, childIds }.

export function periodOn(routine, day) {
  return routine.periods.findLast((period) => period.from <= day);
}

export function periodNames(period, childId, weekday) {
  return Boolean(
    period?.active && period.days.includes(weekday) && period.childIds.includes(childId),
  );
}

export function isDue(routine, childId, day) {
  return periodNames(periodOn(routine, day), childId, weekdayOf(day));
}

/** The routine's periods once its current days, children and switch take effect. */
export function periodsAfterSave(routine, { issuedAt, now, today, family }) {
  const { periods, active, days, childIds, startTime } = routine;
  const last = periods.at(-1);
  if (last && hasSameSchedule(last, routine)) return periods;

  const from = later(dayOf(issuedAt, family.timeZone), last?.from ?? "");
  const hasStarted = minutesInto(today, now, family.timeZone) > minutesOf(startTime);
  const missableFrom = hasStarted ? addDays(today, 1) : today;
  return [
    ...periods.filter((period) => period.from < from),
    { from, missableFrom, active, days, childIds },
  ];
}

function hasSameSchedule(a, b) {
  return a.active === b.active && isSameSet(a.days, b.days) && isSameSet(a.childIds, b.childIds);
}

function isSameSet(a, b) {
  return a.length === b.length && a.every((item) => b.includes(item));
}
