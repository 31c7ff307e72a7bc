import { useTranslation } from "react-i18next";

import { formatWeekday } from "../../utils/format";
import { describeRate, formatRate, nameSpan } from "../../utils/statsWords";
import { BarChart } from "../charts";
import { Panel } from "./Panel";
import { RATE_TONES } from "./RatePanel";

export function WeekdayPanel({ stats: { view, overview, weekdays } }) {
  const { t } = useTranslation("stats");
  const columns = weekdays.map((figures) => ({
    label: formatWeekday(figures.weekday, "short"),
    up: figures.percent,
    upCaption: formatRate(figures.percent),
    read: () =>
      t("reading", { name: formatWeekday(figures.weekday), value: describeRate(figures) }),
  }));
  const percents = weekdays.map(({ percent }) => percent ?? Infinity);

  return (
    <Panel
      testID="weekdays"
      title={t("weekdays.title")}
      note={nameSpan(overview.total, view.today)}
    >
      <BarChart
        columns={columns}
        summary={t("weekdays.summary", { value: describeRate(overview.total) })}
        tones={RATE_TONES}
        max={100}
        height={72}
        startAt={percents.indexOf(Math.min(...percents))}
      />
    </Panel>
  );
}
