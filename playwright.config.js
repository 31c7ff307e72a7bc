import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./test/browser/chromium.js";

export default defineConfig({
  testDir: "__tests__/e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(availableParallelism(), 6),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000 },
});
