import * as Apple from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

import { radius, sizes } from "../../design";

export const appleSignIn = { Button: AppleButton, askForCredential };

// Apple sees only the nonce's hash, so a copied token is useless without the nonce itself.
async function askForCredential() {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    return { idToken: identityToken, nonce, authorizationCode };
  } catch (error) {
    if (error.code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

function AppleButton({ isDark, onPress }) {
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={Apple.AppleAuthenticationButtonStyle[isDark ? "WHITE" : "BLACK"]}
      cornerRadius={radius.md}
      onPress={onPress}
      style={{ height: sizes.field }}
    />
  );
}
