import { startCrashReports } from "../services/crashReports";
import { createFakeBilling } from "../test/fakes/billing.js";
import { createFakePush } from "./fakePush.js";

/**
 * Push and billing with no vendor behind them. Browser tests and the console steer them through
 * `standIns`: `standIns.billing.outcome = "fail"`. A test can set two globals before the start.
 */
export function createOutsideStandIns() {
  const { startingAlert, sentryDsn } = globalThis;
  globalThis.standIns = { push: createFakePush(startingAlert), billing: createFakeBilling() };
  return { ...globalThis.standIns, crashReports: startCrashReports(sentryDsn) };
}
