import { useMemo } from "react";

import { useTable } from "../useRecords";

/** A child's diary, or the parents' notes when `childId` is null: still sealed, newest first. */
export function useEntries(childId) {
  const entries = useTable("entries");
  return useMemo(
    () => [...entries.values()].filter((entry) => entry.childId === childId).sort(newestFirst),
    [entries, childId],
  );
}

function newestFirst(a, b) {
  return a.date + a.createdAt < b.date + b.createdAt ? 1 : -1;
}
