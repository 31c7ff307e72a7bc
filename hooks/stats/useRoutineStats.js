import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import { day as daySchema } from "../../domain/schemas/fields";
import { byWeekday, finishTimeOf, itemsOf, stepsLeftOf } from "../../domain/stats/routines";
import { SPAN_KINDS } from "../../domain/stats/spans";
import { narrowToRoutine } from "../../domain/stats/view";
import { useRecord } from "../useRecords";
import { useTimeline } from "../useTimeline";
import { useChosenChild } from "./useChosenChild";
import { useSpan } from "./useSpan";
import { useStatsView } from "./useStatsView";

export function useRoutineStats() {
  const { id, kind, day } = useLocalSearchParams();
  const { child } = useChosenChild();
  const routine = useRecord("routines", id);
  const childTimeline = useTimeline(child?.id);
  const childView = useStatsView(childTimeline);
  const timeline = useMemo(() => narrowToRoutine(childTimeline, id), [childTimeline, id]);
  const shown = useSpan(useStatsView(timeline), {
    kind: SPAN_KINDS.find((known) => known === kind),
    day: daySchema.safeParse(day).data,
  });

  return useMemo(() => {
    if (!child || !routine) return null;
    const { view, span, overview } = shown;
    const days = view.daysIn(span);
    return {
      ...shown,
      child,
      childView,
      routine,
      timeline,
      weekdays: byWeekday(days, view.weekStartsOn),
      stepsLeft: stepsLeftOf(routine, itemsOf(days)),
      finish: finishTimeOf(itemsOf(days)),
      finishBefore: overview.before && finishTimeOf(itemsOf(view.daysIn(overview.before))),
    };
  }, [shown, child, childView, routine, timeline]);
}
