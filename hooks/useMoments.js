import { useTranslation } from "react-i18next";

import { dayOf } from "../domain/days";
import { formatInstantTime, formatRelativeDay } from "../utils/format";
import { useToday } from "./useClock";
import { useFamily } from "./useRecords";

/** Words for when things happened, on the family's clock. They fit inside a sentence by default. */
export function useMoments() {
  const { t } = useTranslation();
  const { timeZone } = useFamily();
  const today = useToday();

  const dateOf = (instant) => dayOf(instant, timeZone);
  const day = (date, { inSentence = true } = {}) => formatRelativeDay(date, today, { inSentence });
  const time = (instant) => formatInstantTime(instant, timeZone);
  const moment = (instant, options) =>
    t("moment", { day: day(dateOf(instant), options), time: time(instant) });

  return { dateOf, day, time, moment };
}
