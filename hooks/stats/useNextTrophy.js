import { nextTrophyOf } from "../../domain/trophyShelf";
import { useRecordsWhere } from "../useRecords";

export function useNextTrophy(childId, streak) {
  const trophies = useRecordsWhere("trophies", (trophy) => trophy.childId === childId);
  return nextTrophyOf(streak, trophies);
}
