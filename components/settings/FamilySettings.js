import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Globe from "lucide-react-native/icons/globe";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFamily } from "../../hooks/useRecords";
import { formatWeekday } from "../../utils/format";
import { cityOf } from "../../utils/timeZones";
import { ChangePinSheet } from "../pin";
import { Column, ListGroup, ListRow } from "../ui";
import { FamilyCard } from "./FamilyCard";
import { RenameSheet, WeekStartSheet } from "./FamilySheets";

export function FamilySettings() {
  const { t } = useTranslation("settings");
  const family = useFamily();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <Column>
      <FamilyCard family={family} onRename={() => setSheet("name")} />
      <ListGroup>
        <ListRow
          icon={Users}
          title={t("parents.title")}
          value={t("parents.count", { count: family.parents.length })}
          onPress={() => router.push("/parent/settings/parents")}
        />
        <ListRow
          icon={Globe}
          title={t("timeZone.title")}
          value={cityOf(family.timeZone)}
          onPress={() => router.push("/parent/settings/time-zone")}
        />
        <ListRow
          icon={CalendarDays}
          title={t("family.weekStart")}
          value={formatWeekday(family.weekStartsOn)}
          onPress={() => setSheet("week")}
        />
        <ListRow icon={Lock} title={t("pin:change")} onPress={() => setSheet("pin")} />
        <ListRow
          icon={KeyRound}
          title={t("family.diaryKey")}
          onPress={() => router.push("/parent/keys")}
        />
      </ListGroup>
      {sheet === "name" && <RenameSheet name={family.name} onClose={close} />}
      {sheet === "week" && <WeekStartSheet weekday={family.weekStartsOn} onClose={close} />}
      {sheet === "pin" && <ChangePinSheet onChanged={close} onClose={close} />}
    </Column>
  );
}
