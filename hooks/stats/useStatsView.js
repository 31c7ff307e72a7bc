import { useMemo } from "react";

import { viewOf } from "../../domain/stats/view";
import { useIsPremium } from "../usePlan";
import { useFamily } from "../useRecords";

export function useStatsView(timeline) {
  const { weekStartsOn } = useFamily();
  const isPremium = useIsPremium();
  return useMemo(
    () => viewOf(timeline, { weekStartsOn, isPremium }),
    [timeline, weekStartsOn, isPremium],
  );
}
