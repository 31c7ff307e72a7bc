import { addDays } from "../../domain/days";
import { coinSumSince } from "../../domain/stats/feed";
import { useChild } from "../useChild";
import { useFeed } from "./useFeed";

const DAYS_IN_SUM = 7;

export function useCoinStory() {
  const child = useChild();
  const feed = useFeed(child.id, { filter: "child" });
  const from = addDays(feed.view.today, 1 - DAYS_IN_SUM);
  return { feed, sum: coinSumSince(feed.view, from, child.coinBalance) };
}
