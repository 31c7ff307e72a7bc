import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";

import { dataOf, isPush, listenForTaps } from "./taps";

/**
 * PushService: alerts from the server.
 *   register()           resolves to this device's APNs or FCM token, or null if it has none
 *   unregister()         gives the token up
 *   onReceive(listener)  gives { data, tapped } for each alert that arrives while the app is open,
 *                        or is tapped; returns a way to stop
 */
export function createPushService() {
  // Expo Go's token belongs to Expo's app, which our server cannot reach.
  if (isRunningInExpoGo()) return null;

  async function register() {
    return (await Notifications.getDevicePushTokenAsync()).data;
  }

  function onReceive(listener) {
    const arrivals = Notifications.addNotificationReceivedListener((notification) => {
      if (isPush(notification)) listener({ data: dataOf(notification), tapped: false });
    });
    const stopTaps = listenForTaps(isPush, (data) => listener({ data, tapped: true }));
    return () => {
      arrivals.remove();
      stopTaps();
    };
  }

  return { register, unregister: Notifications.unregisterForNotificationsAsync, onReceive };
}
