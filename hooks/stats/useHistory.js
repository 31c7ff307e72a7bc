import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { lastDayOf } from "../../domain/days";
import { useChosenChild } from "./useChosenChild";
import { useFeed } from "./useFeed";

const FILTERS = ["everything", "in", "out"];

export function useHistory() {
  const { show } = useLocalSearchParams();
  const choice = useChosenChild();
  const [filter, setFilter] = useState(FILTERS.includes(show) ? show : FILTERS[0]);
  const [month, setMonth] = useState(null);
  const feed = useFeed(choice.child?.id, { filter, until: month ? lastDayOf(month) : undefined });
  return { choice, feed, search: { filters: FILTERS, filter, setFilter, month, setMonth } };
}
