// Waits for the app to start, so that saving every file for offline use does not slow it down.
// Browsers offer service workers only over HTTPS and on localhost.
window.addEventListener("load", () => navigator.serviceWorker?.register("/sw.js"));
