import { router } from "expo-router";
import { useState } from "react";

import { groupBreaks } from "../../domain/daysOff";
import { byStartTime } from "../../domain/routines";
import { useAddRoutine } from "../routines/useAddRoutine";
import { useAllowance } from "../usePlan";
import { useListed, useRecordsWhere } from "../useRecords";
import { useStreak, useTimeline } from "../useTimeline";

export function useChildOverview(childId) {
  const timeline = useTimeline(childId);
  const addRoutine = useAddRoutine();
  const daysOff = useRecordsWhere("daysOff", (dayOff) => dayOff.childId === childId);
  const { coming, past } = groupBreaks(daysOff, timeline.today);
  const [adjusting, setAdjusting] = useState(null);

  return {
    streak: useStreak(timeline),
    isReadOnly: useAllowance("children").isReadOnly(childId),
    routines: useListed("routines")
      .filter(({ childIds }) => childIds.includes(childId))
      .sort(byStartTime),
    breaks: [...coming, ...past],
    adjusting,
    setAdjusting,
    edit: () => router.push(`/parent/children/${childId}/edit`),
    addRoutine: () => addRoutine({ childId }),
    addDayOff: () => router.push({ pathname: "/parent/days-off", params: { childId } }),
    openStats: () => router.dismissTo({ pathname: "/parent/stats", params: { childId } }),
  };
}
