import { memo } from "react";
import { useTranslation } from "react-i18next";

import { calendarOf, marksIn } from "../../domain/stats/calendar";
import { spanAround } from "../../domain/stats/spans";
import { nameSpan } from "../../utils/statsWords";
import { DayMark, Legend, MonthGrid } from "../charts";
import { unlockHistory } from "../history";
import { Panel } from "./Panel";
import { SpanArrows } from "./SpanArrows";

export function CalendarPanel({ stats: { view, span, anchor, moveTo }, onOpenDay }) {
  const month = spanAround(view, "month", anchor);
  return (
    <Panel
      testID="calendar"
      gap="sm"
      title={nameSpan(month, view.today)}
      action={<SpanArrows view={view} span={month} moveTo={moveTo} />}
    >
      <Month
        view={view}
        from={month.from}
        to={month.to}
        framed={span.kind === "week" ? anchor : null}
        onOpenDay={onOpenDay}
      />
    </Panel>
  );
}

const Month = memo(function Month({ view, from, to, framed, onOpenDay }) {
  const { t } = useTranslation("stats");
  const weeks = calendarOf(view, { from, to });
  const keys = marksIn(weeks).map((mark) => ({
    label: t(`mark.${mark}`),
    picture: <DayMark mark={mark} size={14} share={mark === "open" ? 0 : undefined} />,
  }));
  const pick = ({ date, mark }) => (mark === "locked" ? unlockHistory() : onOpenDay(date));
  return (
    <>
      <MonthGrid view={view} weeks={weeks} framed={framed} onPick={pick} />
      <Legend keys={keys} />
    </>
  );
});
