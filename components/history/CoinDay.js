import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { formatRelativeDay } from "../../utils/format";
import { ChunkyCard, CoinPill, Column, Emoji, Grid, Pill, Row, Words } from "../ui";
import { pictureOf, titleOf } from "./lineWords";

export const CoinDay = memo(function CoinDay({ entry: { day, lines, balance }, today }) {
  const { t } = useTranslation("stats");
  return (
    <Column gap="sm" style={styles.day}>
      <Row wrap gap="sm" justify="space-between">
        <Words variant="step" heading={2}>
          {formatRelativeDay(day.date, today)}
        </Words>
        <Row gap="sm">
          <Words variant="strong" tone="muted">
            {t(day.date < today ? "story.endedWith" : "story.now")}
          </Words>
          <CoinPill amount={Math.max(0, balance)} size="medium" />
        </Row>
      </Row>
      <Grid minWidth={104} gap="sm">
        {lines.map((line) => (
          <CoinTile key={line.id} line={line} />
        ))}
      </Grid>
    </Column>
  );
});

function CoinTile({ line }) {
  const { t } = useTranslation("stats");
  const { coins } = line;
  const title = titleOf(line);
  const { name, variant, emoji } = lookOf(line);
  return (
    <ChunkyCard
      accessible
      role="img"
      aria-label={t(`story.spoken.${name}`, { title, count: Math.abs(coins) })}
      variant={variant}
      padding="sm"
      gap="xs"
      style={styles.tile}
    >
      <Emoji emoji={pictureOf(line)} size={48} />
      <Words variant="label" center numberOfLines={3} style={styles.title}>
        {title}
      </Words>
      {emoji ? (
        <Pill tone="card" emoji={emoji} label={t(`story.${name}`)} style={styles.note} />
      ) : (
        <CoinPill signed amount={coins} size="medium" tone={coins > 0 ? "card" : "neutral"} />
      )}
    </ChunkyCard>
  );
}

function lookOf({ kind, outcome, coins }) {
  if (coins > 0) return { name: "got", variant: "done" };
  if (coins < 0) return { name: kind === "adjustment" ? "taken" : "spent", variant: "plain" };
  if (kind === "trophy") return { name: "trophy", variant: "tinted", emoji: "🎉" };
  if (outcome === "declined") return { name: "back", variant: "dashed", emoji: "🪙" };
  return { name: "waiting", variant: "waiting", emoji: "⏳" };
}

const styles = StyleSheet.create({
  day: { marginBottom: space.xl },
  tile: { flexGrow: 1, alignItems: "center" },
  title: { flexGrow: 1 },
  note: { minHeight: 40 },
});
