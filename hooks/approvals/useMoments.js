import { useTranslation } from "react-i18next";

import { minutesTaken } from "../../domain/approvals";
import { dayOf } from "../../domain/days";
import { formatDuration, formatInstantTime, formatRelativeDay } from "../../utils/format";
import { useToday } from "../useClock";
import { useFamily } from "../useRecords";

/** Words for when things happened, on the family's clock. */
export function useMoments() {
  const { t } = useTranslation("approvals");
  const { timeZone } = useFamily();
  const today = useToday();

  const day = (date) => formatRelativeDay(date, today, { inSentence: true });
  const time = (instant) => formatInstantTime(instant, timeZone);
  const moment = (instant) =>
    t("moment", { day: day(dayOf(instant, timeZone)), time: time(instant) });

  return {
    day,
    time,
    moment,

    /** A run belongs to its own day, even when it was handed in on a later one. */
    handedIn({ date, submittedAt }) {
      const when = moment(submittedAt);
      return dayOf(submittedAt, timeZone) === date
        ? when
        : t("handedInLater", { day: day(date), when });
    },

    effort(run) {
      const minutes = minutesTaken(run);
      if (minutes === null) return run.round > 0 ? t("triedAgain") : null;
      return t("took", { count: minutes, duration: formatDuration(minutes * 60) });
    },
  };
}
