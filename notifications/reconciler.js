import isEqual from "fast-deep-equal";
import pLimit from "p-limit";

/** Returns a function that makes the device's pending notifications equal a list, by id. */
export function createReconciler(notifier) {
  const inTurn = pLimit(1);
  // Null while unknown: at the start, and after a failure. The system's own list cannot be trusted,
  // since Android goes on listing the alarms that a forced stop threw away.
  let pending = null;

  async function apply(notifications) {
    const before = pending;
    const wanted = new Map(notifications.map((notification) => [notification.id, notification]));
    pending = null;

    // Cancelling comes first, or iOS would drop the newcomers as being over its limit.
    if (!before) await notifier.cancelAll();
    for (const [id, notification] of before ?? []) {
      if (!isEqual(notification, wanted.get(id))) await notifier.cancel(id);
    }
    for (const [id, notification] of wanted) {
      if (!isEqual(notification, before?.get(id))) await notifier.schedule(notification);
    }
    pending = wanted;
  }

  return (notifications) => inTurn(() => apply(notifications));
}
