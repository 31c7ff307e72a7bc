import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useChosenChild } from "./useChosenChild";
import { useFeed } from "./useFeed";

const FILTERS = ["everything", "in", "out"];

export function useHistory() {
  const { show } = useLocalSearchParams();
  const choice = useChosenChild();
  const [filter, setFilter] = useState(FILTERS.includes(show) ? show : FILTERS[0]);
  const [until, setUntil] = useState(null);
  const feed = useFeed(choice.child?.id, { filter, until: until ?? undefined });
  return { choice, feed, search: { filters: FILTERS, filter, setFilter, until, setUntil } };
}
