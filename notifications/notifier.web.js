// Timers stand still while a device sleeps, so a long one would ring late.
const LONGEST_WAIT_MS = 30_000;
const TOO_LATE_MS = 15 * 60_000;

/** A browser cannot schedule notifications, so these ring only while the app is open. */
export function createNotifier() {
  if (!globalThis.Notification) return null;
  const pending = new Map();
  const shown = new Set();
  const tapListeners = new Set();
  let timer;

  function ringWhatIsDue() {
    clearTimeout(timer);
    const now = Date.now();
    for (const notification of pending.values()) {
      if (notification.at > now) continue;
      pending.delete(notification.id);
      if (now - notification.at < TOO_LATE_MS) show(notification);
    }
    const waits = [...pending.values()].map(({ at }) => at - now);
    if (waits.length > 0) timer = setTimeout(ringWhatIsDue, Math.min(...waits, LONGEST_WAIT_MS));
  }

  async function show({ id, title, body, data }) {
    const options = { body, data, tag: id };
    // Phones and tablets show a notification only through the installed app's service worker.
    const worker = await navigator.serviceWorker?.getRegistration();
    if (worker?.active) return worker.showNotification(title, options);

    const notification = new Notification(title, options);
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      deliverTap(data);
    };
  }

  async function dismissAll() {
    const worker = await navigator.serviceWorker?.getRegistration();
    const shownByWorker = (await worker?.getNotifications()) ?? [];
    for (const notification of [...shown, ...shownByWorker]) notification.close();
  }

  function deliverTap(data) {
    for (const listener of tapListeners) listener(data);
  }

  navigator.serviceWorker?.addEventListener("message", ({ data }) => deliverTap(data));

  return {
    permission: async () => statusOf(Notification.permission),
    askPermission: async () => statusOf(await Notification.requestPermission()),
    openSettings: null,
    async schedule(notification) {
      pending.set(notification.id, notification);
      ringWhatIsDue();
    },
    cancel: async (id) => pending.delete(id),
    cancelAll: async () => pending.clear(),
    dismissAll,
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}

function statusOf(permission) {
  return permission === "default" ? "undetermined" : permission;
}
