import { startTransition, useMemo, useState } from "react";

import { feedOf } from "../../domain/stats/feed";
import { useTimeline } from "../useTimeline";
import { useSources } from "./useSources";
import { useStatsView } from "./useStatsView";

const FIRST_PAGE = 40;

/** A child's days, newest first. Each `showMore` doubles how many are read. */
export function useFeed(childId, { filter, until }) {
  const view = useStatsView(useTimeline(childId));
  const sources = useSources(childId);
  const [limit, setLimit] = useState(FIRST_PAGE);
  const feed = useMemo(
    () => feedOf(view, sources, { filter, until, limit }),
    [view, sources, filter, until, limit],
  );

  function showMore() {
    if (feed.hasMore) startTransition(() => setLimit(limit * 2));
  }

  return { ...feed, view, showMore };
}
