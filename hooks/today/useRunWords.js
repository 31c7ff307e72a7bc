import { useTranslation } from "react-i18next";

import { formatTime } from "../../utils/format";
import { useMoments } from "../useMoments";
import { useToday } from "../useClock";

export function useRunWords({ routine, run, status, doneCount, stepCount }) {
  const { t } = useTranslation("today");
  const { day, time } = useMoments();
  const today = useToday();

  function when() {
    if (run && run.date !== today) return t("run.from", { day: day(run.date) });
    if (status === "submitted") return t("run.doneAt", { time: time(run.submittedAt) });
    return formatTime(routine.startTime);
  }

  return { when: when(), state: t(`status.${status}`, { doneCount, stepCount }) };
}
