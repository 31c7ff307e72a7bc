import { isHandedIn, isSentBack, runIdOf, stepsLeft } from "./runs.js";

/**
 * What a child has today, for their own screen and the parent's: runs still sent back from earlier
 * days, then today's routines by start time. `routines` and `runs` are maps by id.
 */
export function buildAgenda(timeline, { routines, runs }) {
  const { childId, today } = timeline;
  const todays = timeline.dayAt(today).routines.map(({ routine }) => {
    const key = { routineId: routine.id, childId, date: today };
    return describeRun(key, routine, runs.get(runIdOf(key)), today);
  });
  const sentBack = [...runs.values()]
    .filter((run) => run.childId === childId && isSentBack(run, today))
    .filter((run) => !todays.some((item) => item.id === run.id))
    .sort((a, b) => a.date.localeCompare(b.date))
    .map((run) => describeRun(run, routines.get(run.routineId), run, today));
  return [...sentBack, ...todays];
}

/** A run as screens show it, also before its first tick, when `run` is undefined. */
export function describeRun({ childId, date }, routine, run, today) {
  const key = { routineId: routine.id, childId, date };
  const stepCount = routine.steps.length;
  return {
    id: runIdOf(key),
    key,
    routine,
    run,
    status: statusOf(run, today),
    stepCount,
    doneCount: isHandedIn(run) ? stepCount : stepCount - stepsLeft(routine, run).length,
    coinValue: run?.coinValue ?? routine.coinValue,
  };
}

function statusOf(run, today) {
  if (isSentBack(run, today)) return "sent_back";
  return isHandedIn(run) || run?.checkedStepIds.length ? run.status : "todo";
}
