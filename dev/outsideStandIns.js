import { startCrashReports } from "../services/crashReports";
import { createFakeBilling } from "../test/fakes/billing.js";
import { createFakePush } from "./fakePush.js";

/**
 * Push and billing with no vendor behind them. Browser tests and the console steer them through
 * `standIns`: `standIns.billing.outcome = "fail"`. A test sets `sentryDsn` before the app starts.
 */
export function createOutsideStandIns() {
  globalThis.standIns = { push: createFakePush(), billing: createFakeBilling() };
  return { ...globalThis.standIns, crashReports: startCrashReports(globalThis.sentryDsn) };
}
