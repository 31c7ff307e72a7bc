import { useTranslation } from "react-i18next";

import { formatNumber } from "../../utils/format";
import { Pill } from "./Pill";

export function StreakPill({ days, size = "small", ...rest }) {
  const { t } = useTranslation();
  const isLarge = size === "large";
  return (
    <Pill
      label={isLarge ? t("days", { count: days }) : formatNumber(days)}
      spoken={t("streak", { count: days })}
      emoji="🔥"
      tone={isLarge ? "card" : "neutral"}
      size={size}
      {...rest}
    />
  );
}
