import { useAlertRegistration } from "./useAlerts";
import { useAskAtFirstReminder } from "./usePermission";
import { useReminders } from "./useReminders";

export function useNotificationUpkeep() {
  useAskAtFirstReminder();
  useReminders();
  useAlertRegistration();
}
