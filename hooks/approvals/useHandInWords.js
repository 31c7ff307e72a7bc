import { useTranslation } from "react-i18next";

import { minutesTaken } from "../../domain/approvals";
import { formatDuration } from "../../utils/format";
import { useMoments } from "../useMoments";

export function useHandInWords(run) {
  const { t } = useTranslation("approvals");
  const { dateOf, day, moment } = useMoments();
  const { date, round, submittedAt } = run;

  // A run belongs to its own day, even when it was handed in on a later one.
  function handedIn() {
    const when = moment(submittedAt);
    return dateOf(submittedAt) === date ? when : t("handedInLater", { day: day(date), when });
  }

  function effort() {
    const minutes = minutesTaken(run);
    if (minutes === null) return round > 0 ? t("triedAgain") : null;
    return t("took", { count: minutes, duration: formatDuration(minutes * 60) });
  }

  return { when: handedIn(), effort: effort() };
}
