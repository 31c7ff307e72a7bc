import { useMemo } from "react";

import { countPuzzlesFinished, nextTrophyOf, recordsOf } from "../../domain/stats/records";
import { useFamily, useRecordsWhere } from "../useRecords";

export function useRecordBook(view, streak) {
  const { timeZone } = useFamily();
  const progress = useRecordsWhere("puzzleProgress", ({ childId }) => childId === view.childId);
  return {
    ...useMemo(() => recordsOf(view), [view]),
    puzzlesFinished: countPuzzlesFinished(view, progress, timeZone),
    nextTrophy: useNextTrophy(view.childId, streak),
  };
}

export function useNextTrophy(childId, streak) {
  const trophies = useRecordsWhere("trophies", (trophy) => trophy.childId === childId);
  return nextTrophyOf(streak, trophies);
}
