import { openGoogleAccount } from "../googleAccount.js";
import { isConfigured } from "../serviceSettings.js";
import { VendorError } from "../vendorError.js";

const SETTING = "FCM_SERVICE_ACCOUNT_FILE";

export function createFcm(env, { fetch, wait }) {
  if (!isConfigured(env, [SETTING])) return null;
  const account = openGoogleAccount(env, SETTING, { scope: "firebase.messaging", fetch });
  const closing = new AbortController();

  function retryBackoff({ response }, defaultMs) {
    const askedMs = Number(response?.headers.get("retry-after")) * 1000;
    return wait(askedMs || defaultMs, undefined, { signal: closing.signal });
  }

  async function send(token, { title, body, data, tag }) {
    const message = {
      token,
      notification: { title, body },
      data: Object.fromEntries(Object.entries(data).map(([key, value]) => [key, String(value)])),
      android: { priority: "HIGH", notification: { channel_id: "approvals", tag } },
    };
    try {
      await account.request({
        method: "POST",
        url: `https://fcm.googleapis.com/v1/projects/${account.projectId}/messages:send`,
        data: { message },
        retryConfig: { retry: 2, httpMethodsToRetry: ["POST"], retryBackoff },
      });
      return "sent";
    } catch (error) {
      // A bare 404 can also mean a wrong project, which says nothing about the token.
      const details = error.response?.data?.error?.details ?? [];
      if (details.some(({ errorCode }) => errorCode === "UNREGISTERED")) return "gone";
      throw new VendorError("FCM did not take the alert", error.status ?? error.code);
    }
  }

  return { send, close: () => closing.abort() };
}
