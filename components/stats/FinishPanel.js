import { useTranslation } from "react-i18next";

import { formatNumber, formatTime } from "../../utils/format";
import { nameBefore, nameSpan } from "../../utils/statsWords";
import { BarChart } from "../charts";
import { Column, Words } from "../ui";
import { Panel } from "./Panel";
import { RATE_TONES } from "./RatePanel";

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
