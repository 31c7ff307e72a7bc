import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { i18n } from "../locales";
import { openSystemSettings } from "../services/systemSettings";
import { createReconciler } from "./reconciler";
import { isPush, listenForTaps } from "./taps";

const CHANNELS = ["reminders", "approvals"];

/**
 * The device's own notifications.
 *   permission(), askPermission()  resolve to "granted", "denied" or "undetermined"
 *   openSettings()                 null where the app cannot open them
 *   setPending(notifications)      leaves only these to ring: { id, at, title, body, data }
 *   dismissAll()                   clears those already shown
 *   onTap(listener)                gives a tapped notification's data; returns a way to stop
 */
export function createNotifier() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission,
    askPermission,
    openSettings: openSystemSettings,
    setPending: createReconciler({
      schedule,
      cancel: Notifications.cancelScheduledNotificationAsync,
      cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    }),
    dismissAll: Notifications.dismissAllNotificationsAsync,
    onTap: (listener) => listenForTaps((notification) => !isPush(notification), listener),
  };
}

// Android shows no prompt until a channel exists, and before version 13 it never prompts at all.
async function openChannels() {
  if (Platform.OS !== "android") return;
  for (const channel of CHANNELS) {
    await Notifications.setNotificationChannelAsync(channel, {
      name: i18n.t(`reminders:channels.${channel}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function permission() {
  await openChannels();
  return statusOf(await Notifications.getPermissionsAsync());
}

async function askPermission() {
  await openChannels();
  return statusOf(await Notifications.requestPermissionsAsync());
}

// Android 13 says "denied" even before it has asked, so what counts is whether it will ask.
function statusOf({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function schedule({ id, at, title, body, data }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: "reminders",
    },
  });
}
