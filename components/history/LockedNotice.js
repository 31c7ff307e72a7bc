import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { FREE_STATS_DAYS } from "../../domain/plan";
import { askForPremium } from "../../services/paywall";
import { formatDay } from "../../utils/format";
import { Banner } from "../ui";

export function unlockHistory() {
  askForPremium("stats");
}

export function LockedNotice({ view }) {
  const { t } = useTranslation("stats");
  return (
    <Banner
      tone="neutral"
      icon={Lock}
      title={t("locked.title", { day: formatDay(view.shown.from, "long") })}
      message={t("locked.message", { count: FREE_STATS_DAYS })}
      action={{ label: t("locked.action"), onPress: unlockHistory }}
    />
  );
}
