import AlarmClock from "lucide-react-native/icons/alarm-clock";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { usePreference } from "../../context/DeviceContext";
import { useServices } from "../../context/ServicesContext";
import { useAlerts } from "../../hooks/notifications/useAlerts";
import { Column, ListGroup, ListRow, SectionHeading, Toggle } from "../ui";
import { PermissionBanner } from "./PermissionBanner";

export function NotificationSettings() {
  const { t } = useTranslation("reminders");
  const { notifier } = useServices();
  const [wantsReminders, setWantsReminders] = usePreference("reminders");
  const alerts = useAlerts();

  return (
    <Column gap="sm">
      <SectionHeading title={t("settings.title")} />
      <ListGroup>
        {notifier ? (
          <Toggle
            icon={AlarmClock}
            label={t("channels.reminders")}
            hint={t("settings.reminders", { context: Platform.OS })}
            value={wantsReminders}
            onChange={setWantsReminders}
          />
        ) : (
          <ListRow
            icon={AlarmClock}
            title={t("channels.reminders")}
            subtitle={t("settings.unsupported")}
          />
        )}
        {alerts.isOffered && (
          <Toggle
            icon={BellRing}
            label={t("channels.approvals")}
            hint={t("settings.approvals")}
            value={alerts.isWanted}
            onChange={alerts.setWanted}
          />
        )}
      </ListGroup>
      {(wantsReminders || (alerts.isOffered && alerts.isWanted)) && <PermissionBanner />}
    </Column>
  );
}
