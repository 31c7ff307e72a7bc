import { useLocalSearchParams, useNavigation } from "expo-router";
import { useMemo, useState } from "react";

import { useListed } from "../useRecords";

/** The child that a link asked for, or the one chosen since, or else the first, if there is any. */
export function useChosenChild() {
  const { childId: linkedId } = useLocalSearchParams();
  const navigation = useNavigation();
  const everyone = useListed("children");
  // Not kept in the address, since changing that renders every navigator again.
  const [chosenId, setChosenId] = useState(null);

  return useMemo(() => {
    function choose(childId) {
      setChosenId(childId);
      if (linkedId) navigation.setParams({ childId: undefined });
    }
    const child = everyone.find(({ id }) => id === (linkedId ?? chosenId)) ?? everyone[0];
    return { everyone, child, choose };
  }, [everyone, linkedId, chosenId, navigation]);
}
