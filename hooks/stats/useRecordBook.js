import { useMemo } from "react";

import { countPuzzlesFinished, recordsOf } from "../../domain/stats/records";
import { useFamily, useRecordsWhere } from "../useRecords";
import { useNextTrophy } from "./useNextTrophy";

export function useRecordBook(view, streak) {
  const { timeZone } = useFamily();
  const progress = useRecordsWhere("puzzleProgress", ({ childId }) => childId === view.childId);
  return {
    ...useMemo(() => recordsOf(view), [view]),
    puzzlesFinished: countPuzzlesFinished(view, progress, timeZone),
    nextTrophy: useNextTrophy(view.childId, streak),
  };
}
