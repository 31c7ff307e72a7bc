import { eachDay, earlier, monthOf, weekdayOf } from "./days.js";
import { covers } from "./daysOff.js";
import { mentionsRoutine, readMoves, readRuns } from "./history.js";
import { byStartTime } from "./routines.js";
import { isHandedIn, isSentBack } from "./runs.js";
import { periodNames, periodOn } from "./schedule.js";
import { recordsOfChild } from "./tables.js";

const NOTHING_RECORDED = { runs: [], moves: [] };

/**
 * One child's days, derived from schedules, days off and `history` (the last two theirs alone).
 * A day is { date, state, routines, excused, isDayOff, runs, moves }:
 *   state     "off", "complete", "waiting", "open" or "missed"
 *   routines  what counts that day, as { routine, run, outcome }, by start time;
 *             an outcome is "approved", "waiting", "open" or "missed"
 *   excused   routines that were due but do not count
 *   runs, moves  all that history holds for the day, counted or not
 */
export function buildTimeline({ childId, routines, daysOff, history, today }) {
  const months = new Map(history.map((record) => [record.month, record]));
  const own = routines
    .filter((routine) => wasEverTheirs(routine, childId, history))
    .sort(byStartTime);
  const days = new Map();

  function dayAt(date) {
    if (!days.has(date)) {
      const recorded = recordedDays(months.get(monthOf(date)))?.get(date) ?? NOTHING_RECORDED;
      days.set(date, deriveDay(date, recorded, { childId, routines: own, daysOff, today }));
    }
    return days.get(date);
  }

  return {
    childId,
    today,
    firstDay: firstDayOf(childId, routines, months, today),
    dayAt,
    daysIn: (from, to) => eachDay(from, to).map(dayAt),
  };
}

/** The same, from the whole family's tables. */
export function timelineFromTables({ routines, daysOff, history }, childId, today) {
  return buildTimeline({
    childId,
    today,
    routines: [...routines.values()],
    daysOff: recordsOfChild(daysOff, childId),
    history: recordsOfChild(history, childId),
  });
}

function wasEverTheirs(routine, childId, history) {
  return (
    routine.periods.some((period) => period.childIds.includes(childId)) ||
    history.some((record) => mentionsRoutine(record, routine.id))
  );
}

function deriveDay(date, { runs, moves }, { childId, routines, daysOff, today }) {
  const weekday = weekdayOf(date);
  const excuses = daysOff.filter((dayOff) => covers(dayOff, date));
  const isDayOff = excuses.some(({ routineId }) => !routineId);
  const counted = [];
  const excused = [];

  for (const routine of routines) {
    const run = runs.find(({ routineId }) => routineId === routine.id);
    const period = periodOn(routine, date);
    if (isHandedIn(run)) {
      counted.push({ routine, run });
    } else if (periodNames(period, childId, weekday)) {
      const cameTooLate = date < today && date < period.missableFrom;
      const isSkipped = excuses.some(({ routineId }) => routineId === routine.id);
      if (isDayOff || isSkipped || cameTooLate) excused.push(routine);
      else counted.push({ routine, run });
    }
  }

  const state = stateOf(counted, date, today);
  for (const item of counted) item.outcome = outcomeOf(item.run, state);
  return { date, state, routines: counted, excused, isDayOff, runs, moves };
}

function stateOf(routines, date, today) {
  if (routines.length === 0) return "off";
  if (routines.every(({ run }) => run?.status === "approved")) return "complete";
  const unfinished = routines.filter(({ run }) => !isHandedIn(run));
  if (unfinished.length === 0) return "waiting";
  if (date >= today || unfinished.every(({ run }) => isSentBack(run, today))) return "open";
  return "missed";
}

function outcomeOf(run, dayState) {
  if (run?.status === "approved") return "approved";
  return run?.status === "submitted" ? "waiting" : dayState;
}

function firstDayOf(childId, routines, months, today) {
  const [firstMonth] = [...months.keys()].sort();
  const scheduled = routines
    .flatMap((routine) => routine.periods)
    .filter((period) => period.childIds.includes(childId))
    .map((period) => period.from);
  const recorded = recordedDays(months.get(firstMonth))?.keys() ?? [];
  return [...scheduled, ...recorded].reduce(earlier, today);
}

// Records never change in place, so each month is unpacked once however often it is read.
const unpacked = new WeakMap();

function recordedDays(record) {
  if (record && !unpacked.has(record)) unpacked.set(record, groupByDay(record));
  return unpacked.get(record);
}

function groupByDay(record) {
  const days = new Map();
  function on(date) {
    if (!days.has(date)) days.set(date, { runs: [], moves: [] });
    return days.get(date);
  }
  for (const run of readRuns(record)) on(run.date).runs.push(run);
  for (const move of readMoves(record)) on(move.date).moves.push(move);
  return days;
}
