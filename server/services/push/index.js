import { createHash } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { configuredVendors } from "../serviceSettings.js";
import { createApns } from "./apns.js";
import { createFcm } from "./fcm.js";

/**
 * Sends alerts straight to Apple and Google. `send` resolves to "sent", or to "gone" when the token
 * should be forgotten, and throws for any other fault. An alert replaces an earlier one that has
 * the same `collapseId`.
 */
export function createPush(
  env,
  { fetch = globalThis.fetch, wait = setTimeout, apnsConnection } = {},
) {
  const senders = configuredVendors({
    ios: createApns(env, apnsConnection),
    android: createFcm(env, { fetch, wait }),
  });
  if (!senders) return null;

  async function send({ pushToken, platform }, { title, body, data = {}, collapseId }) {
    if (!senders.has(platform)) throw new Error(`Push to ${platform} is not configured.`);
    // APNs allows 64 bytes, and a run's id is longer.
    const tag = collapseId && createHash("sha256").update(collapseId).digest("base64url");
    return senders.get(platform).send(pushToken, { title, body, data, tag });
  }

  async function close() {
    await Promise.all([...senders.values()].map((sender) => sender.close()));
  }

  return { platforms: [...senders.keys()], send, close };
}
