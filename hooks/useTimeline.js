import { useMemo } from "react";

import { buildAgenda } from "../domain/agenda";
import { countStreak } from "../domain/streaks";
import { buildTimeline } from "../domain/timeline";
import { useToday } from "./useClock";
import { useRecord, useRecordsWhere, useTable } from "./useRecords";

export function useTimeline(childId) {
  const today = useToday();
  const routines = useTable("routines");
  const daysOff = useRecordsWhere("daysOff", (dayOff) => dayOff.childId === childId);
  const history = useRecordsWhere("history", (record) => record.childId === childId);
  return useMemo(
    () => buildTimeline({ childId, today, routines: [...routines.values()], daysOff, history }),
    [childId, today, routines, daysOff, history],
  );
}

/** { current, best } */
export function useStreak(timeline) {
  const mark = useRecord("children", timeline.childId)?.streakMark;
  return useMemo(() => countStreak(timeline, mark), [timeline, mark]);
}

export function useAgenda(timeline) {
  const routines = useTable("routines");
  const runs = useTable("runs");
  return useMemo(() => buildAgenda(timeline, { routines, runs }), [timeline, routines, runs]);
}
