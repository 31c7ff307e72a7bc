import { useAlertRegistration } from "./useAlerts";
import { useNotificationTaps } from "./useNotificationTaps";
import { useAskAtFirstReminder } from "./usePermission";
import { useReminders } from "./useReminders";

export function useNotificationUpkeep() {
  useAskAtFirstReminder();
  useReminders();
  useAlertRegistration();
  useNotificationTaps();
}
