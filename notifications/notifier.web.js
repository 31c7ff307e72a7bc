// Timers stand still while a device sleeps, so a long one would ring late.
const LONGEST_WAIT_MS = 30_000;
const TOO_LATE_MS = 15 * 60_000;

/** A browser cannot schedule notifications, so these ring only while the app is open. */
export function createNotifier() {
  if (!globalThis.Notification) return null;
  const shown = new Set();
  const tapListeners = new Set();
  let pending = [];
  let timer;

  function ringWhatIsDue() {
    clearTimeout(timer);
    const now = Date.now();
    pending.filter(({ at }) => at <= now && now - at < TOO_LATE_MS).forEach(show);
    pending = pending.filter(({ at }) => at > now);
    const waits = pending.map(({ at }) => at - now);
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
    async setPending(notifications) {
      pending = notifications;
      ringWhatIsDue();
    },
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
