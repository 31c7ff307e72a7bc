import { useTranslation } from "react-i18next";

import { calendarOf, marksIn } from "../../domain/stats/calendar";
import { measure } from "../../domain/stats/overview";
import { partsOf, spanAround } from "../../domain/stats/spans";
import { useLayout } from "../../hooks/useLayout";
import { formatMonth } from "../../utils/format";
import { describeRate, nameSpan } from "../../utils/statsWords";
import { HeatMap, HeatSwatch, Legend } from "../charts";
import { unlockHistory } from "../history";
import { Panel } from "./Panel";
import { SpanArrows } from "./SpanArrows";

export function YearPanel({ stats: { view, anchor, moveTo }, onOpenMonth }) {
  const { t } = useTranslation("stats");
  const { isWide, isLargeText } = useLayout();
  const year = spanAround(view, "year", anchor);
  const total = measure(view, year);

  const months = partsOf(view, year).map((month) => {
    const figures = measure(view, month);
    const value = figures.isLocked ? t("locked.short") : describeRate(figures);
    return {
      ...month,
      label: formatMonth(month.from, isLargeText ? "narrow" : "short"),
      spoken: t("reading", { name: nameSpan(figures, view.today), value }),
      disabled: !figures.isLocked && !figures.hasDays,
      onPress: figures.isLocked ? unlockHistory : () => onOpenMonth(month),
    };
  });
  // A phone gets the year in two halves, so that each day is large enough to read.
  const strips = (isWide ? [months] : [months.slice(0, 6), months.slice(6)]).map((own) => ({
    months: own,
    weeks: calendarOf(view, { from: own[0].from, to: own.at(-1).to }),
  }));
  const marks = marksIn(strips.flatMap(({ weeks }) => weeks));

  return (
    <Panel
      testID="year"
      title={nameSpan(year, view.today)}
      note={
        !total.isLocked &&
        t(total.isCutShort ? "year.completeShown" : "year.complete", { count: total.completeDays })
      }
      action={<SpanArrows view={view} span={year} moveTo={moveTo} />}
    >
      {strips.map((strip, index) => (
        <HeatMap key={index} {...strip} />
      ))}
      <Legend
        keys={marks.map((mark) => ({
          label: t(`mark.${mark}`),
          picture: <HeatSwatch mark={mark} />,
        }))}
      />
    </Panel>
  );
}
