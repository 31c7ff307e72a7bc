import { copyFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";

import { exportApp } from "./expo.js";

const inProject = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

if (process.argv.includes("--dev")) {
  await exportApp(["--platform", "web", "--output-dir", "../dist-dev", "dev"]);
} else {
  await exportApp(["--platform", "web", "--output-dir", "dist"]);
  for (const icon of ["icon-192.png", "icon-512.png"]) {
    await copyFile(inProject(`assets/${icon}`), inProject(`dist/${icon}`));
  }
  await writeServiceWorker();
}

// A new release waits until the app is closed, so a running one never loses the parts it loads late.
async function writeServiceWorker() {
  const { generateSW } = await import("workbox-build");
  const { count, size, warnings } = await generateSW({
    globDirectory: inProject("dist"),
    globPatterns: ["**/*"],
    // The default would leave out the fonts, which Expo puts under assets/node_modules.
    globIgnores: ["metadata.json"],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/health/],
    importScripts: ["/reminderTaps.js"],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: inProject("dist/sw.js"),
  });
  // Each warning is a file that would be missing offline.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  console.log(`The service worker keeps ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
}
