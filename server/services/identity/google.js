import { isConfigured } from "../serviceSettings.js";
import { createIdTokenVerifier } from "./idToken.js";

export function createGoogleIdentity(env, fetch) {
  if (!isConfigured(env, ["GOOGLE_CLIENT_IDS"])) return null;

  const verify = createIdTokenVerifier({
    keysUrl: "https://www.googleapis.com/oauth2/v3/certs",
    issuer: ["https://accounts.google.com", "accounts.google.com"],
    audience: env.GOOGLE_CLIENT_IDS.split(",").map((id) => id.trim()),
    fetch,
  });
  return { verify };
}
