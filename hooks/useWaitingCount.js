import { useFamilyState } from "../context/FamilyContext";
import { WAITING_STATUS } from "../domain/tables";

/** How many routines and rewards wait for a parent. */
export function useWaitingCount() {
  return useFamilyState(
    ({ tables }) =>
      Object.entries(WAITING_STATUS).flatMap(([table, waiting]) =>
        [...tables[table].values()].filter(({ status }) => status === waiting),
      ).length,
  );
}
