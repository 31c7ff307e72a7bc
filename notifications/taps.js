import * as Notifications from "expo-notifications";

export function isPush(notification) {
  return notification.request.trigger?.type === "push";
}

export function dataOf(notification) {
  return notification.request.content.data ?? {};
}

/** Gives `listener` the data of each tapped notification that `isWanted`, once. */
export function listenForTaps(isWanted, listener) {
  function deliver({ notification }) {
    if (!isWanted(notification)) return;
    Notifications.clearLastNotificationResponse();
    listener(dataOf(notification));
  }

  // The tap that started the app came before anything could listen.
  const startingTap = Notifications.getLastNotificationResponse();
  if (startingTap) deliver(startingTap);
  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  return () => subscription.remove();
}
