import { Button } from "../components/ui";
import { newId } from "../services/random";
import { fakeIdToken } from "../test/fakes/identity.js";

/**
 * Apple and Google with no vendor behind them. Tests and the console choose who answers:
 * `standInPerson = "sam"`, or null for someone who backs out.
 */
export function createFakeSignInProviders() {
  return { apple: standIn("apple", "Apple"), google: standIn("google", "Google") };
}

function standIn(provider, name) {
  function StandInButton({ onPress }) {
    return <Button large variant="quiet" label={`Continue with ${name}`} onPress={onPress} />;
  }

  async function askForCredential() {
    const { standInPerson: subject = "parent" } = globalThis;
    if (subject === null) return null;
    const nonce = newId();
    const email = `${subject}@${provider}.example`;
    return { idToken: fakeIdToken({ provider, subject, email, nonce }), nonce };
  }

  return { Button: StandInButton, askForCredential };
}
