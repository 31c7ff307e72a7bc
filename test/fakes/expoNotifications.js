// The part of expo-notifications that the app uses. Like iOS, it silently keeps at most 64.

const tapListeners = new Set();

export const system = {
  reset() {
    tapListeners.clear();
    Object.assign(system, { pending: new Map(), scheduled: 0, failAt: null, lastTap: null });
  },
  tap(request) {
    const tap = { notification: { request } };
    system.lastTap = tap;
    for (const listener of tapListeners) listener(tap);
  },
};

export const SchedulableTriggerInputTypes = { DATE: "date" };

export async function scheduleNotificationAsync(request) {
  system.scheduled += 1;
  if (system.scheduled === system.failAt) throw new Error("The system is busy.");
  if (system.pending.size < 64) system.pending.set(request.identifier, request);
}

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

export const addNotificationReceivedListener = () => ({ remove() {} });
export const setNotificationHandler = () => {};
export const cancelScheduledNotificationAsync = async (id) => system.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.pending.clear();
export const getPermissionsAsync = async () => system.permission;
export const getLastNotificationResponse = () => system.lastTap;
export const clearLastNotificationResponse = () => (system.lastTap = null);
