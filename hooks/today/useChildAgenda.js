import { describeRun } from "../../domain/agenda";
import { runIdOf } from "../../domain/runs";
import { useListed, useTable } from "../useRecords";
import { useAgenda, useStreak, useTimeline } from "../useTimeline";

/** A child's agenda as a parent sees it: a skipped routine stays, so that it can be brought back. */
export function useChildAgenda(childId) {
  const timeline = useTimeline(childId);
  const agenda = useAgenda(timeline);
  const runs = useTable("runs");
  const { today } = timeline;
  const { isDayOff, excused } = timeline.dayAt(today);

  const skipped = (isDayOff ? [] : excused)
    .map((routine) => {
      const key = { routineId: routine.id, childId, date: today };
      return { ...describeRun(key, routine, runs.get(runIdOf(key)), today), status: "skipped" };
    })
    .filter(({ id }) => !agenda.some((item) => item.id === id));

  return {
    items: [...agenda, ...skipped],
    isDayOff,
    streak: useStreak(timeline).current,
    hasRoutines: useListed("routines").some(({ childIds }) => childIds.includes(childId)),
  };
}
