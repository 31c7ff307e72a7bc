import { lazy } from "react";

import { sizes } from "../../design";

// Importing it throws wherever its native module is missing, as in Expo Go.
const loadLibrary = () => import("@react-native-google-signin/google-signin");

const NativeButton = lazy(async () => ({ default: (await loadLibrary()).GoogleSigninButton }));

export function createGoogleSignIn(clients) {
  async function askForCredential() {
    const { GoogleSignin } = await loadLibrary();
    GoogleSignin.configure(clients);
    await GoogleSignin.hasPlayServices();
    const { data: person } = await GoogleSignin.signIn();
    if (!person) return null;

    // The server takes each token once, so the next sign-in must not be handed this one again.
    await GoogleSignin.clearCachedAccessToken(person.idToken);
    await GoogleSignin.signOut();
    return { idToken: person.idToken };
  }

  return { Button: GoogleButton, askForCredential };
}

function GoogleButton({ isDark, onPress }) {
  const style = { width: "100%", height: sizes.field };
  return <NativeButton color={isDark ? "dark" : "light"} onPress={onPress} style={style} />;
}
