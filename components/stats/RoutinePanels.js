import { useTranslation } from "react-i18next";

import { formatNumber, formatTime, formatWeekday } from "../../utils/format";
import { describeRate, formatRate, nameBefore, nameSpan } from "../../utils/statsWords";
import { BarChart } from "../charts";
import { Column, Words } from "../ui";
import { Panel } from "./Panel";
import { RATE_TONES } from "./RatePanel";
import { ShareRow } from "./ShareRow";

const MOST_STEPS = 4;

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

export function StepsPanel({ stats: { view, overview, stepsLeft } }) {
  const { t } = useTranslation("stats");
  const { unfinished, steps } = stepsLeft;
  return (
    <Panel testID="steps" title={t("steps.title")} note={nameSpan(overview.total, view.today)}>
      <Words tone="muted">{t("steps.unfinished", { count: unfinished })}</Words>
      {steps.slice(0, MOST_STEPS).map(({ step, times }) => (
        <ShareRow
          key={step.id}
          emoji={step.icon}
          title={step.label}
          figure={t("outOf", { done: times, counted: unfinished })}
          share={times / unfinished}
          tone="outline"
        />
      ))}
    </Panel>
  );
}

export function FinishPanel({ stats: { view, span, overview, finish, finishBefore } }) {
  const { t } = useTranslation("stats");

  function describeChange() {
    const minutes = finish.usual - finishBefore.usual;
    const direction = ["earlier", "same", "later"][Math.sign(minutes) + 1];
    return t(`finish.${direction}`, {
      count: Math.abs(minutes),
      when: nameBefore(overview.before),
    });
  }

  return (
    <Panel testID="finish" title={t("finish.title")} note={nameSpan(overview.total, view.today)}>
      {finish ? (
        <Column gap="xs">
          <Words variant="display">{formatTime(finish.usual)}</Words>
          {finishBefore && <Words variant="strong">{describeChange()}</Words>}
          <FinishChart key={`${span.kind} ${span.from}`} finish={finish} />
        </Column>
      ) : (
        <Words tone="muted">{t("finish.tooFew")}</Words>
      )}
    </Panel>
  );
}

function FinishChart({ finish: { count, usual, bands } }) {
  const { t } = useTranslation("stats");
  const ends = { 0: "first", [bands.length - 1]: "last" };
  const columns = bands.map(({ minute, times }, index) => {
    const time = formatTime(minute);
    return {
      label: time,
      up: times || null,
      upCaption: times > 0 ? formatNumber(times) : null,
      read: () =>
        t("reading", {
          name: t(`finish.${ends[index] ?? "around"}`, { time }),
          value: t("times", { count: times }),
        }),
    };
  });
  const summary = t("finish.summary", { count, time: formatTime(usual) });
  return (
    <BarChart
      columns={columns}
      summary={summary}
      tones={RATE_TONES}
      height={56}
      startAt={(bands.length - 1) / 2}
    />
  );
}
