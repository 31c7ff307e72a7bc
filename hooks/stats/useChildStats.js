import { useMemo } from "react";

import { stageOf } from "../../domain/stats/overview";
import { useListed } from "../useRecords";
import { useStreak, useTimeline } from "../useTimeline";
import { useChosenChild } from "./useChosenChild";
import { useSpan } from "./useSpan";
import { useStatsView } from "./useStatsView";

export function useChildStats() {
  const choice = useChosenChild();
  const { child } = choice;
  const routines = useListed("routines");
  const timeline = useTimeline(child?.id);
  const streak = useStreak(timeline);
  const shown = useSpan(useStatsView(timeline));
  const stats = useMemo(() => ({ ...shown, child, streak }), [shown, child, streak]);
  return { choice, stats, stage: child ? stageOf(shown.view, routines) : "noChild" };
}
