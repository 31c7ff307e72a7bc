import { memo, useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { countStreak } from "../../domain/streaks";
import { formatNumber, formatTime } from "../../utils/format";
import { FinishPanel } from "./FinishPanel";
import { Headline } from "./Headline";
import { Pair } from "./Pair";
import { RecordsPanel } from "./RecordsPanel";
import { StepsPanel } from "./StepsPanel";
import { WeekdayPanel } from "./WeekdayPanel";

const ROUTINE_RECORDS = ["inARow", "mostInARow", "routines", "coins"];

export function RoutineReport({ stats }) {
  const { t } = useTranslation("stats");
  const { overview, finish, childView } = stats;
  const laterStats = useDeferredValue(stats, null);

  const figures = [
    { value: formatNumber(overview.total.earned), label: t("figure.earned") },
    { emoji: "⏰", value: finish ? formatTime(finish.usual) : "–", label: t("figure.finish") },
  ];

  return (
    <>
      <Headline stats={stats} figures={figures} dayView={childView} />
      {laterStats && <Details stats={laterStats} />}
    </>
  );
}

const Details = memo(function Details({ stats }) {
  const { view, timeline, overview } = stats;
  const streak = useMemo(() => countStreak(timeline), [timeline]);
  const records = <RecordsPanel view={view} streak={streak} names={ROUTINE_RECORDS} />;
  if (overview.total.isLocked) return <Pair>{records}</Pair>;

  return (
    <>
      <Pair>
        <WeekdayPanel stats={stats} />
        <StepsPanel stats={stats} />
      </Pair>
      <Pair>
        <FinishPanel stats={stats} />
        {records}
      </Pair>
    </>
  );
});
