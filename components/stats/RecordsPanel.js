import { memo } from "react";
import { useTranslation } from "react-i18next";

import { useRecordBook } from "../../hooks/stats/useRecordBook";
import { formatDay, formatNumber } from "../../utils/format";
import { formatRate, nameRange, nameSpan } from "../../utils/statsWords";
import { Column, Emoji, Grid, Row, Words } from "../ui";
import { Panel } from "./Panel";

const CHILD_RECORDS = [
  "streak",
  "bestStreak",
  "completeDays",
  "routines",
  "bestWeek",
  "bestMonth",
  "coins",
  "bestCoinDay",
  "mostDone",
  "puzzles",
];

export const RecordsPanel = memo(function RecordsPanel({ view, streak, names = CHILD_RECORDS }) {
  const { t } = useTranslation("stats");
  const {
    total,
    dayCount,
    bestWeek,
    bestMonth,
    bestCoinDay,
    mostDone,
    puzzlesFinished,
    nextTrophy,
  } = useRecordBook(view, streak);
  const { today } = view;

  // Each is [picture, figure, detail]. A best that has not happened yet has no figure.
  const records = {
    streak: [
      "🔥",
      t("days", { count: streak.current }),
      nextTrophy && t("record.toTrophy", nextTrophy),
    ],
    inARow: ["🔥", formatNumber(streak.current)],
    bestStreak: ["🏆", t("days", { count: streak.best })],
    mostInARow: ["🏆", formatNumber(streak.best)],
    completeDays: ["🌟", formatNumber(total.completeDays), t("record.inDays", { count: dayCount })],
    routines: [
      "✅",
      formatNumber(total.done),
      total.counted > 0 && t("record.ofAll", { ...total, percent: formatRate(total.percent) }),
    ],
    bestWeek: ["🏅", bestWeek && t("outOf", bestWeek), bestWeek && nameRange(bestWeek, today)],
    bestMonth: ["📅", bestMonth && t("outOf", bestMonth), bestMonth && nameSpan(bestMonth, today)],
    coins: ["🪙", formatNumber(total.earned)],
    bestCoinDay: [
      "💎",
      bestCoinDay && t("coins", { count: bestCoinDay.earned }),
      bestCoinDay && nameRange(bestCoinDay, today),
    ],
    mostDone: [
      mostDone?.routine.icon ?? "💪",
      mostDone && t("times", { count: mostDone.done }),
      mostDone?.routine.title,
    ],
    puzzles: ["🧩", formatNumber(puzzlesFinished)],
  };
  const since = t(view.hasLockedDays ? "record.countedFrom" : "span.since", {
    day: formatDay(view.shown.from, "dated"),
  });

  return (
    <Panel testID="records" title={t("record.title")} note={since}>
      <Grid minWidth={118} maxColumns={2} gap="lg">
        {names.map((name) => (
          <Record key={name} label={t(`record.${name}`)} record={records[name]} />
        ))}
      </Grid>
    </Panel>
  );
});

function Record({ label, record: [emoji, figure, detail] }) {
  return (
    <Row accessible gap="sm" align="flex-start">
      <Emoji emoji={emoji} size={26} />
      <Column grow gap="none">
        <Words variant="label" tone="muted">
          {label}
        </Words>
        <Words variant="step">{figure ?? "–"}</Words>
        {detail ? (
          <Words variant="note" tone="muted">
            {detail}
          </Words>
        ) : null}
      </Column>
    </Row>
  );
}
