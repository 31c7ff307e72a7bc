import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

// Chromium reads only one such list, so this one also has to do the work of Playwright's own.
const DISABLED_FEATURES = [
  // Each window would load the address bar's hidden pages, at a second of CPU a device.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // These reach for the network.
  "AimEnabled",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
  // These upset automation.
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "PaintHolding",
];

export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH: install it or set CHROMIUM_PATH.");
  return {
    executablePath,
    args: ["--disable-gpu", "--disable-quic", `--disable-features=${DISABLED_FEATURES}`],
  };
}
