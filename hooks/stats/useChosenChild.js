import { router, useLocalSearchParams } from "expo-router";

import { useListed } from "../useRecords";

/** The child that the address names, or else the first. A family with no children has none. */
export function useChosenChild() {
  const { childId } = useLocalSearchParams();
  const everyone = useListed("children");
  return { everyone, child: everyone.find(({ id }) => id === childId) ?? everyone[0], choose };
}

function choose(childId) {
  router.setParams({ childId });
}
