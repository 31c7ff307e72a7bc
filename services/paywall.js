import { router } from "expo-router";

let answer = null;

/**
 * Opens the Paywall over the current screen and resolves, once it has closed, to whether the family
 * is now premium. `reason` is the table whose limit was met, "stats", or nothing.
 */
export function askForPremium(reason) {
  settlePaywall(false);
  router.navigate({ pathname: "/parent/paywall", params: { reason } });
  return new Promise((resolve) => {
    answer = resolve;
  });
}

export function settlePaywall(isPremium) {
  answer?.(isPremium);
  answer = null;
}
