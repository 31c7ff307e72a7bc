import { useState } from "react";
import { useTranslation } from "react-i18next";

import { familySchema } from "../../domain/schemas/family";
import { deviceTimeZone } from "../../services/deviceTimeZone";
import { goBack } from "../../services/navigation";
import { showToast } from "../../services/toast";
import { formatInstantTime } from "../../utils/format";
import { cityOf, describeTimeZone, searchTimeZones } from "../../utils/timeZones";
import { useMinute } from "../useClock";
import { useCommand } from "../useCommand";
import { useFamily } from "../useRecords";

// Each row's clock needs a formatter of its own, which is slow to build.
const MOST_SHOWN = 30;

export function useTimeZoneChoice() {
  const { t } = useTranslation("settings");
  const family = useFamily();
  const minute = useMinute();
  const send = useCommand();
  const [query, setQuery] = useState("");
  const here = deviceTimeZone();

  const found = query.trim()
    ? searchTimeZones(query)
    : [...new Set([family.timeZone, here])].map(describeTimeZone);
  const zones = found
    .slice(0, MOST_SHOWN)
    // An older device does not know the newest zones.
    .filter(({ timeZone }) => familySchema.shape.timeZone.safeParse(timeZone).success)
    .map(({ timeZone, country }) => ({
      value: timeZone,
      label: cityOf(timeZone),
      detail: timeZone === here ? t("timeZone.here") : country,
      aside: formatInstantTime(minute, timeZone),
    }));

  async function choose(timeZone) {
    if (timeZone !== family.timeZone) {
      if (!(await send("family.update", { timeZone }))) return;
      showToast({ message: t("timeZone.changed", { city: cityOf(timeZone) }) });
    }
    goBack("/parent/settings");
  }

  return { query, setQuery, zones, chosen: family.timeZone, choose };
}
