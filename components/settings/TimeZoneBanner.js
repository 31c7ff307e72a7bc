import { router } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import { useTranslation } from "react-i18next";

import { minutesInto } from "../../domain/days";
import { useMinute, useToday } from "../../hooks/useClock";
import { useFamily } from "../../hooks/useRecords";
import { useRemembered } from "../../hooks/useRemembered";
import { deviceTimeZone } from "../../services/deviceTimeZone";
import { formatInstantTime } from "../../utils/format";
import { cityOf } from "../../utils/timeZones";
import { Banner } from "../ui";

/** Shows while this device's clock differs from the family's, until dismissed for these two zones. */
export function TimeZoneBanner() {
  const { t } = useTranslation("settings", { keyPrefix: "timeZone.away" });
  const { timeZone } = useFamily();
  const today = useToday();
  const minute = useMinute();
  const [dismissed, dismiss] = useRemembered("dismissedZones");
  const here = deviceTimeZone();
  const zones = `${timeZone} ${here}`;

  if (here === timeZone || dismissed === zones) return null;
  // One zone can go by two names, and neighbours often share a clock.
  if (minutesInto(today, minute, here) === minutesInto(today, minute, timeZone)) return null;

  return (
    <Banner
      testID="time-zone-banner"
      icon={Globe}
      title={t("title", { city: cityOf(timeZone) })}
      message={t("message", { time: formatInstantTime(minute, timeZone) })}
      action={{ label: t("action"), onPress: () => router.push("/parent/settings/time-zone") }}
      onDismiss={() => dismiss(zones)}
    />
  );
}
