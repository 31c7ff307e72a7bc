import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { observationsOf } from "../../domain/stats/observations";
import { ENOUGH } from "../../domain/stats/patterns";
import { useNextTrophy } from "../../hooks/stats/useNextTrophy";
import { formatTime, formatWeekday } from "../../utils/format";
import { nameRange } from "../../utils/statsWords";
import { ListRow, Meter } from "../ui";
import { openRoutineStats } from "./links";
import { Panel } from "./Panel";

const PICTURES = {
  rising: "📈",
  dipping: "🌱",
  earlier: "✨",
  later: "⏰",
  steady: "🌟",
  waiting: "⏳",
  notHandedIn: "✅",
  weekday: "📅",
  hardest: "🤝",
  trophy: "🏆",
};

export function ObservationsPanel({ stats }) {
  const { t } = useTranslation("stats");
  const { view, span, child, streak } = stats;
  const nextTrophy = useNextTrophy(child.id, streak);
  const { range, settledDays, observations } = observationsOf(view, span, nextTrophy);
  const isTooSoon = settledDays < ENOUGH.days;

  function row(kind, emoji, words, onPress) {
    return (
      <ListRow
        key={`${kind} ${words.routine?.id}`}
        emoji={emoji}
        title={t(`observation.${kind}.title`, words)}
        subtitle={t(`observation.${kind}.evidence`, words)}
        onPress={onPress}
        style={styles.row}
      />
    );
  }

  function renderObservation(observation) {
    const { kind, routine, step, weekday, minute, otherMinute } = observation;
    const words = {
      ...observation,
      name: child.name,
      ...(kind === "weekday" && { weekday: formatWeekday(weekday) }),
      ...(minute !== undefined && { time: formatTime(minute), otherTime: formatTime(otherMinute) }),
    };
    const open =
      kind === "waiting" ? openApprovals : routine && (() => openRoutineStats(routine, stats));
    return row(kind, step?.icon ?? PICTURES[kind], words, open);
  }

  return (
    <Panel testID="observations" title={t("observation.title")} note={nameRange(range, view.today)}>
      {observations.map(renderObservation)}
      {isTooSoon && row("tooSoon", "🔍", { done: settledDays, counted: ENOUGH.days })}
      {isTooSoon && <Meter value={settledDays} max={ENOUGH.days} tone="chart" />}
      {!isTooSoon && observations.length === 0 && row("nothing", "😌", {})}
    </Panel>
  );
}

function openApprovals() {
  router.navigate("/parent/approvals");
}

const styles = StyleSheet.create({ row: { paddingVertical: 0 } });
