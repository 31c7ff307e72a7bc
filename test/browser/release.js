import { fileURLToPath } from "node:url";

export const RELEASE_BUILD = fileURLToPath(new URL("../../dist", import.meta.url));

/** Resolves once the service worker has kept the app's files. */
export function waitUntilInstalled(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
}
