import apn from "@parse/node-apn";
import { appId, isConfigured, readKeySetting, VENDOR_TIMEOUT_MS } from "../serviceSettings.js";
import { VendorError } from "../vendorError.js";

const KEEP_TRYING_SECONDS = 24 * 60 * 60;

export function createApns(env, connection) {
  if (!isConfigured(env, ["APNS_KEY_FILE", "APNS_KEY_ID"], ["APPLE_TEAM_ID"])) return null;
  const environment = env.APNS_ENVIRONMENT || "production";
  if (!["production", "sandbox"].includes(environment)) {
    throw new Error("APNS_ENVIRONMENT must be production or sandbox.");
  }

  const provider = new apn.Provider({
    token: {
      key: readKeySetting(env, "APNS_KEY_FILE"),
      keyId: env.APNS_KEY_ID,
      teamId: env.APPLE_TEAM_ID,
    },
    production: environment === "production",
    requestTimeout: VENDOR_TIMEOUT_MS,
    ...connection,
  });

  async function send(pushToken, { title, body, data, tag }) {
    const notification = new apn.Notification({
      topic: appId(env),
      pushType: "alert",
      alert: { title, body },
      sound: "default",
      collapseId: tag,
      expiry: Math.floor(Date.now() / 1000) + KEEP_TRYING_SECONDS,
      // expo-notifications hands the app whatever is under "body".
      payload: { body: data },
    });
    const { failed } = await provider.send(notification, encodeURIComponent(pushToken));
    if (failed.length === 0) return "sent";

    // BadDeviceToken is not "gone": a good token gets it too when APNS_ENVIRONMENT is wrong.
    const [{ status, response, error }] = failed;
    if (status === 410) return "gone";
    throw new VendorError("APNs did not take the alert", response?.reason ?? status ?? error?.code);
  }

  function close() {
    return new Promise((resolve) => provider.shutdown(resolve));
  }

  return { send, close };
}
