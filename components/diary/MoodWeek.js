import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MOODS } from "../../constants/diary";
import { themedStyles } from "../../context/ThemeContext";
import { radius } from "../../design";
import { addDays, eachDay, weekdayOf } from "../../domain/days";
import { useEntries } from "../../hooks/diary/useEntries";
import { useKeys } from "../../hooks/diary/useKeys";
import { useToday } from "../../hooks/useClock";
import { openEntry } from "../../services/keys";
import { formatWeekday } from "../../utils/format";
import { ChunkyCard, Column, Emoji, Row, Words } from "../ui";

const FACE = 36;

/** The last mood of each of the last seven days. */
export function MoodWeek({ childId }) {
  const { t } = useTranslation("diary");
  const styles = useStyles();
  const week = useWeekOfMoods(childId);
  return (
    <ChunkyCard>
      <Words variant="childLabel" heading={2}>
        {t("week.title")}
      </Words>
      <Row gap="none" justify="space-between">
        {week.map(({ weekday, mood }) => (
          <Column
            key={weekday}
            accessible
            role="img"
            aria-label={t(mood ? "week.mood" : "week.none", {
              day: formatWeekday(weekday, "long"),
              mood: mood && t(`moods.${mood}`),
            })}
            align="center"
            gap="xs"
          >
            {mood ? <Emoji emoji={MOODS[mood]} size={FACE} /> : <View style={styles.none} />}
            <Words variant="label" tone="muted">
              {formatWeekday(weekday, "narrow")}
            </Words>
          </Column>
        ))}
      </Row>
    </ChunkyCard>
  );
}

function useWeekOfMoods(childId) {
  const today = useToday();
  const entries = useEntries(childId);
  const { keys } = useKeys();
  return useMemo(
    () =>
      eachDay(addDays(today, -6), today).map((day) => ({
        weekday: weekdayOf(day),
        mood: entries
          .filter((entry) => entry.date === day)
          .map((entry) => openEntry(entry, keys).content?.mood)
          .find((mood) => MOODS[mood]),
      })),
    [today, entries, keys],
  );
}

const useStyles = themedStyles((colors) => ({
  none: { width: FACE, height: FACE, borderRadius: radius.pill, backgroundColor: colors.sunken },
}));
