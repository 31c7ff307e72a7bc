import { useTranslation } from "react-i18next";

import { dayOf } from "../../domain/days";
import { formatInstantTime, formatRelativeDay } from "../../utils/format";
import { useToday } from "../useClock";
import { useFamily } from "../useRecords";

/** Words an instant on the family's clock: "Yesterday at 7:20 pm". */
export function useMomentFormat() {
  const { t } = useTranslation("settings");
  const { timeZone } = useFamily();
  const today = useToday();
  return (instant, options) =>
    t("moment", {
      day: formatRelativeDay(dayOf(instant, timeZone), today, options),
      time: formatInstantTime(instant, timeZone),
    });
}
