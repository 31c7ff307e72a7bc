import { addDays, dayIn, eachMonth, earlier, lastDayOf, later } from "../days.js";
import { firstFreeStatsDay } from "../plan.js";
import { isHandedIn } from "../runs.js";

// A run may be dated tomorrow, and a new time zone can move today back by two days more.
const DAYS_AHEAD = 3;

const STATE_OF_OUTCOME = {
  approved: "complete",
  waiting: "waiting",
  open: "open",
  missed: "missed",
};

/**
 * The part of a timeline that a family's plan shows. Every statistic reads its days through a view,
 * so none can count a locked day. A range is { from, to }, with both ends included.
 */
export function viewOf(timeline, { weekStartsOn, isPremium }) {
  const { childId, today, firstDay } = timeline;
  const from = isPremium ? firstDay : later(firstDay, firstFreeStatsDay(today));
  const to = timeline.daysIn(today, addDays(today, DAYS_AHEAD)).findLast(hasResult)?.date ?? today;

  function clip(range) {
    return { from: later(range.from, from), to: earlier(range.to, to) };
  }

  function daysIn(range) {
    const shown = clip(range);
    return timeline.daysIn(shown.from, shown.to);
  }

  return {
    childId,
    today,
    firstDay,
    weekStartsOn,
    shown: { from, to },
    hasLockedDays: firstDay < from,
    isLocked: (date) => firstDay <= date && date < from,
    locksPartOf: (range) => later(range.from, firstDay) < from && firstDay <= range.to,
    dayAt: (date) => (from <= date && date <= to ? timeline.dayAt(date) : null),
    clip,
    daysIn,
  };
}

/** The timeline as if the child had only this routine, so every statistic also serves one routine. */
export function narrowToRoutine(timeline, routineId) {
  function narrow(day) {
    const routines = day.routines.filter(({ routine }) => routine.id === routineId);
    return {
      ...day,
      state: STATE_OF_OUTCOME[routines[0]?.outcome] ?? "off",
      routines,
      excused: day.excused.filter((routine) => routine.id === routineId),
      runs: day.runs.filter((run) => run.routineId === routineId),
      moves: [],
    };
  }
  const narrowed = {
    ...timeline,
    dayAt: (date) => narrow(timeline.dayAt(date)),
    daysIn: (from, to) => timeline.daysIn(from, to).map(narrow),
  };
  return { ...narrowed, firstDay: firstBusyDay(narrowed) };
}

function firstBusyDay({ firstDay, today, daysIn }) {
  for (const month of eachMonth(firstDay, today)) {
    const days = daysIn(dayIn(month, 1), earlier(lastDayOf(month), today));
    const busy = days.find((day) => day.routines.length + day.runs.length > 0);
    if (busy) return busy.date;
  }
  return today;
}

function hasResult(day) {
  return day.moves.length > 0 || day.runs.some((run) => isHandedIn(run) || run.coins > 0);
}
