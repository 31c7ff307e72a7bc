import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { MOODS } from "../../constants/diary";
import { addDays, eachDay } from "../../domain/days";
import { useEntries } from "../../hooks/diary/useEntries";
import { useKeys } from "../../hooks/diary/useKeys";
import { useToday } from "../../hooks/useClock";
import { openEntry } from "../../services/keys";
import { WeekRow } from "../child";
import { ChunkyCard, Emoji, Words } from "../ui";

/** The last mood of each of the last seven days. */
export function MoodWeek({ childId }) {
  const { t } = useTranslation("diary");
  const week = useWeekOfMoods(childId);
  return (
    <ChunkyCard>
      <Words variant="childLabel" heading={2}>
        {t("week.title")}
      </Words>
      <WeekRow
        week={week}
        pictureOf={({ mood }, size) => mood && <Emoji emoji={MOODS[mood]} size={size} />}
        describe={({ mood }, day) =>
          mood ? t("week.mood", { day, mood: t(`moods.${mood}`) }) : t("week.none", { day })
        }
      />
    </ChunkyCard>
  );
}

function useWeekOfMoods(childId) {
  const today = useToday();
  const entries = useEntries(childId);
  const { keys } = useKeys();
  return useMemo(
    () =>
      eachDay(addDays(today, -6), today).map((date) => ({
        date,
        mood: entries
          .filter((entry) => entry.date === date)
          .map((entry) => openEntry(entry, keys).content?.mood)
          .find((mood) => MOODS[mood]),
      })),
    [today, entries, keys],
  );
}
