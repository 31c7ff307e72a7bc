import { useMemo } from "react";

import { datedTrophies } from "../../domain/stats/lines";
import { useFamily, useRecord, useRecordsWhere, useTable } from "../useRecords";

/** What a child's lines and feed are read from, beside their days. */
export function useSources(childId) {
  const { timeZone } = useFamily();
  const balance = useRecord("children", childId)?.coinBalance;
  const routines = useTable("routines");
  const purchases = useTable("purchases");
  const trophies = useRecordsWhere("trophies", (trophy) => trophy.childId === childId);
  return useMemo(
    () => ({ balance, routines, purchases, trophies: datedTrophies(trophies, timeZone) }),
    [balance, routines, purchases, trophies, timeZone],
  );
}
