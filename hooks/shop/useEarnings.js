import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { daysToEarn, weeklyEarnings } from "../../domain/shop";
import { useListed } from "../useRecords";

/** What each child can earn, and `describeEffort(price)`, which is null while nobody earns. */
export function useEarnings() {
  const { t } = useTranslation("shop");
  const children = useListed("children");
  const routines = useListed("routines");
  const earnings = useMemo(() => weeklyEarnings(children, routines), [children, routines]);

  function describeEffort(price) {
    if (earnings.length === 0) return null;
    const days = earnings.map((earner) => daysToEarn(price, earner));
    const [from, to] = [Math.min(...days), Math.max(...days)];
    return from === to ? t("effort.days", { count: to }) : t("effort.range", { from, to });
  }

  return { earnings, describeEffort };
}
