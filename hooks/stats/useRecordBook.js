import { useMemo } from "react";

import { countPuzzlesFinished, nextTrophyOf, recordsOf } from "../../domain/stats/records";
import { useFamily, useRecordsWhere } from "../useRecords";

export function useRecordBook(view, streak) {
  const { timeZone } = useFamily();
  const isOwn = (record) => record.childId === view.childId;
  const progress = useRecordsWhere("puzzleProgress", isOwn);
  const trophies = useRecordsWhere("trophies", isOwn);
  return {
    ...useMemo(() => recordsOf(view), [view]),
    puzzlesFinished: countPuzzlesFinished(view, progress, timeZone),
    nextTrophy: nextTrophyOf(streak, trophies),
  };
}
