import { useLocalSearchParams } from "expo-router";

import { useListed } from "../useRecords";

/** Whom a form starts with: the child that the address names, or else everyone. */
export function useAddressedChildIds() {
  const { childId } = useLocalSearchParams();
  const ids = useListed("children").map(({ id }) => id);
  return ids.includes(childId) ? [childId] : ids;
}
