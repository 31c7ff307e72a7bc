import { nextTrophyOf } from "../../domain/stats/records";
import { useRecordsWhere } from "../useRecords";

export function useNextTrophy(childId, streak) {
  const trophies = useRecordsWhere("trophies", (trophy) => trophy.childId === childId);
  return nextTrophyOf(streak, trophies);
}
