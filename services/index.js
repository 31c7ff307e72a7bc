import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { createNotifier } from "../notifications/notifier";
import { createPushService } from "../notifications/push";
import { documents } from "../storage/documents";
import { secrets } from "../storage/secrets";
import { holdTabLock } from "../storage/tabLock";
import { createBilling } from "./billing";
import { startCrashReports } from "./crashReports";
import { createHttp } from "./http";
import { createQueryClient } from "./network";
import { newId } from "./random";
import { createSignInProviders } from "./signInProviders";

// Left out, a web build talks to the server it came from.
const API_URL = process.env.EXPO_PUBLIC_API_URL ?? "";

/** Everything the app reaches outside itself with. What this platform lacks is null. */
export function createServices() {
  if (!API_URL && Platform.OS !== "web") {
    throw new Error("Set EXPO_PUBLIC_API_URL before building for a phone.");
  }
  return {
    crashReports: startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN),
    send: createHttp(API_URL),
    queryClient: createQueryClient(API_URL),
    keyValue: AsyncStorage,
    documents,
    secrets,
    holdTabLock,
    newId,
    notifier: createNotifier(),
    push: createPushService(),
    billing: createBilling(),
    signInProviders: createSignInProviders(),
    WelcomeExtra: null,
  };
}
