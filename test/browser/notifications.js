/**
 * Device options that stand in for the browser's prompt and its notifications, which no test can
 * see or tap. A parent who is asked for permission gives it.
 */
export function withNotifications({ permission = "granted" } = {}) {
  async function prepare(context) {
    await context.clock.install();
    await context.addInitScript(replaceNotifications, permission);
  }
  return { prepare };
}

function replaceNotifications(permission) {
  globalThis.Notification = class Notification {
    static permission = permission;
    static timesAsked = 0;
    static shown = [];

    static async requestPermission() {
      Notification.timesAsked += 1;
      return (Notification.permission = "granted");
    }

    constructor(title, { body }) {
      this.words = `${title}. ${body}`;
      Notification.shown.push(this);
    }

    close() {
      Notification.shown = Notification.shown.filter((other) => other !== this);
    }
  };
}

/** Lets the app plan, moves the device on by `time` ("hh:mm:ss"), and gives what is then on show. */
export async function shownAfter(page, time) {
  await page.clock.runFor(1000);
  await page.clock.fastForward(time);
  return page.evaluate(async () => {
    // The app asks the same before it shows one, and answers come in order.
    await navigator.serviceWorker.getRegistration();
    return Notification.shown.map(({ words }) => words);
  });
}

export function tapNotification(page) {
  return page.evaluate(() => Notification.shown.at(-1).onclick());
}
