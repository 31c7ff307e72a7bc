import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import { formatNumber } from "../../utils/format";
import { Column } from "../ui";
import { CoinsPanel } from "./CoinsPanel";
import { Headline } from "./Headline";
import { openHistory } from "./links";
import { ObservationsPanel } from "./ObservationsPanel";
import { Pair } from "./Pair";
import { RecordsPanel } from "./RecordsPanel";
import { RoutinesPanel } from "./RoutinesPanel";
import { YearPanel } from "./YearPanel";

export function ChildReport({ stats, tools, scrollRef }) {
  const { t } = useTranslation("stats");
  const { child, view, span, overview, streak } = stats;
  // What is further down follows a moment later, so the first screenful never waits for it.
  const laterStats = useDeferredValue(stats, null);

  const figures = [
    {
      value: formatNumber(overview.total.earned),
      label: t("figure.earned"),
      onPress: () => openHistory(child.id, "in"),
    },
    {
      emoji: "🎁",
      value: formatNumber(overview.total.spent),
      label: t("figure.spent"),
      onPress: () => openHistory(child.id, "out"),
    },
    {
      emoji: "🔥",
      value: formatNumber(streak.current),
      label: t(span.to < view.today ? "figure.streakNow" : "figure.streak"),
    },
  ];

  return (
    <>
      <Headline stats={stats} figures={figures} />
      {tools}
      {laterStats && <Details stats={laterStats} scrollRef={scrollRef} />}
    </>
  );
}

const Details = memo(function Details({ stats, scrollRef }) {
  const records = <RecordsPanel view={stats.view} streak={stats.streak} />;

  function openMonth(month) {
    stats.setKind("month");
    stats.moveTo(month.to);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  const { isLocked } = stats.overview.total;
  return (
    <Column>
      {!isLocked && (
        <Pair>
          <RoutinesPanel stats={stats} />
          <ObservationsPanel stats={stats} />
        </Pair>
      )}
      <YearPanel stats={stats} onOpenMonth={openMonth} />
      {isLocked ? (
        records
      ) : (
        <Pair>
          <CoinsPanel stats={stats} />
          {records}
        </Pair>
      )}
    </Column>
  );
});
