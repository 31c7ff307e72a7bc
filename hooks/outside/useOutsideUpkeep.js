import { useAlertRegistration } from "../notifications/useAlerts";
import { useNotificationTaps } from "../notifications/useNotificationTaps";
import { useAskAtFirstReminder } from "../notifications/usePermission";
import { useReminders } from "../notifications/useReminders";
import { useUnclaimedPurchase } from "../premium/useReceipts";

export function useOutsideUpkeep() {
  useAskAtFirstReminder();
  useReminders();
  useAlertRegistration();
  useNotificationTaps();
  useUnclaimedPurchase();
}
