import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes, space } from "../../design";
import { cellOf } from "../../domain/stats/calendar";
import { describeCell, nameRecentDay } from "../../utils/statsWords";
import { DayMark } from "../charts";
import { Card, CoinPill, Row, Touchable, Words } from "../ui";
import { LineRow } from "./LineRow";

export const HistoryDay = memo(function HistoryDay({
  entry: { day, lines, balance },
  today,
  onOpen,
}) {
  const { t } = useTranslation("stats");
  const cell = cellOf(day);
  return (
    <Card style={styles.day}>
      <Touchable
        label={t("history.spoken", { ...describeCell(cell, today), count: balance })}
        onPress={() => onOpen(day.date)}
        style={styles.heading}
      >
        <DayMark mark={cell.mark} share={cell.share} size={19} />
        <Row grow wrap gap="xs" justify="space-between">
          <Words variant="section">{nameRecentDay(day.date, today)}</Words>
          <Row gap="sm">
            <Words variant="note" tone="muted">
              {t("history.balance")}
            </Words>
            <CoinPill amount={balance} />
          </Row>
        </Row>
      </Touchable>
      {lines.map((line) => (
        <LineRow key={line.id} line={line} date={day.date} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  day: { marginBottom: space.md },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    minHeight: sizes.target,
    marginVertical: -space.sm,
    paddingStart: 5,
  },
});
