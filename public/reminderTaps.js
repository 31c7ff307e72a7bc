// Runs in the service worker, which is where a browser reports a tap on a reminder.
self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(passToApp(event.notification.data));
});

async function passToApp(data) {
  const [app] = await self.clients.matchAll({ type: "window" });
  if (!app) return self.clients.openWindow("/");
  app.postMessage(data);
  return app.focus();
}
