import { use } from "react";

import { InFrontContext } from "../../context/InFrontContext";
import { unseenTrophy } from "../../domain/goodNews";
import { useRecordsWhere } from "../useRecords";
import { useRemembered } from "../useRemembered";

/** A trophy that has not had its ceremony on this device, and `accept` to end that ceremony. */
export function useNewTrophy(childId) {
  const isInFront = use(InFrontContext);
  const [since] = useRemembered("newsSince");
  const [seen, saveSeen] = useRemembered(`seenTrophies.${childId}`, []);
  const trophies = useRecordsWhere("trophies", (trophy) => trophy.childId === childId);
  const trophy = isInFront && since !== null ? unseenTrophy(trophies, { since, seen }) : undefined;
  return { trophy, accept: () => saveSeen([...seen, trophy.id]) };
}
