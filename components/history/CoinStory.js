import { useTranslation } from "react-i18next";

import { WrenSays } from "../child";
import { Blank } from "../ui";
import { CoinDay } from "./CoinDay";
import { CoinSum } from "./CoinSum";
import { FeedList, useHasAside } from "./FeedList";

/** A child's own history, in pictures. Where the free plan's days end, it simply ends. */
export function CoinStory({ feed, sum }) {
  const { t } = useTranslation("stats");
  const hasAside = useHasAside();
  const { today, hasLockedDays } = feed.view;

  if (feed.entries.length === 0) {
    return (
      <Blank chunky pose="carrying" title={t("story.empty")} message={t("story.emptyMessage")} />
    );
  }
  const lead = (
    <>
      <CoinSum sum={sum} />
      {hasAside && (
        <WrenSays pose="carrying" message={t("story.balance", { count: sum.balance })} />
      )}
    </>
  );
  const ending = (
    <Blank
      compact
      pose={hasLockedDays ? "sleeping" : "waving"}
      title={t(hasLockedDays ? "story.older" : "story.began")}
    />
  );
  return (
    <FeedList
      feed={feed}
      lead={lead}
      ending={ending}
      renderDay={(entry) => <CoinDay entry={entry} today={today} />}
    />
  );
}
