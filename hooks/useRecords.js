import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { useFamilyState, useOpenFamily } from "../context/FamilyContext";
import { listed } from "../domain/tables";

/** A Map of records by id. It keeps its identity until one of them changes. */
export function useTable(table) {
  return useFamilyState((state) => state.tables[table]);
}

export function useRecord(table, id) {
  return useFamilyState((state) => state.tables[table].get(id));
}

/** The records that match. Changes to other records of the table cause no render. */
export function useRecordsWhere(table, matches) {
  return useFamilyState(useShallow((state) => [...state.tables[table].values()].filter(matches)));
}

/** Children, routines, rewards or puzzles that are not deleted, oldest first. */
export function useListed(table) {
  const records = useTable(table);
  return useMemo(() => listed(records.values()), [records]);
}

export function useFamily() {
  return useRecord("families", useOpenFamily().user.familyId);
}
