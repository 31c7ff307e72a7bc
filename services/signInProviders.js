import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";

import { appleSignIn } from "./signIn/apple";
import { createGoogleSignIn } from "./signIn/google";

const GOOGLE_CLIENTS = {
  webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};

/**
 * A provider is `{ Button, askForCredential }`. The button takes `isDark` and `onPress`. The
 * credential is the body for /auth/<provider>, or null when the person backs out.
 */
export function createSignInProviders() {
  const hasGoogle = Boolean(GOOGLE_CLIENTS.webClientId) && !isRunningInExpoGo();
  return {
    apple: Platform.OS === "ios" ? appleSignIn : null,
    google: hasGoogle ? createGoogleSignIn(GOOGLE_CLIENTS) : null,
  };
}
