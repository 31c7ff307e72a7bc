import { usePreference } from "../../context/DeviceContext";
import { useFamilyState } from "../../context/FamilyContext";
import { hasReminder } from "../../domain/reminders";
import { useAlerts } from "../../hooks/notifications/useAlerts";
import { usePermission } from "../../hooks/notifications/usePermission";
import { useRemembered } from "../../hooks/useRemembered";
import { PermissionBanner } from "./PermissionBanner";

/** A refusal is always explained. A device not yet asked is invited once it has something to ring. */
export function ReminderBanner() {
  const { status } = usePermission();
  const alerts = useAlerts();
  const [wantsReminders] = usePreference("reminders");
  const [dismissedStatus, dismiss] = useRemembered("dismissedPermission");
  const hasReminders = useFamilyState(({ tables }) =>
    [...tables.routines.values()].some(hasReminder),
  );
  const hasRuns = useFamilyState(({ tables }) => tables.runs.size > 0);

  const missesReminders = wantsReminders && (hasReminders || status === "denied");
  const missesAlerts = alerts.isOffered && alerts.isWanted && hasRuns;
  if (dismissedStatus === status || !(missesReminders || missesAlerts)) return null;
  return <PermissionBanner testID="reminder-banner" onDismiss={() => dismiss(status)} />;
}
