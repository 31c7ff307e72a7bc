import { useTranslation } from "react-i18next";

import { formatRelativeDay, formatTime } from "../../utils/format";

/** A routine card's line of status, and its whole name for a screen reader. */
export function useRoutineWords({ key, routine, status, stepCount, doneCount, coinValue }, today) {
  const { t } = useTranslation("child");
  const state = t(`status.${status}`, {
    count: stepCount - doneCount,
    time: formatTime(routine.startTime),
  });
  const line =
    key.date === today
      ? state
      : t("fromDay", {
          status: state,
          day: formatRelativeDay(key.date, today, { inSentence: true }),
        });
  const coins = t("coins", { count: coinValue });
  return { line, spoken: t("card", { title: routine.title, status: line, coins }) };
}
