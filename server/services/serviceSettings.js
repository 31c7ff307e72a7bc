import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";

export const VENDOR_TIMEOUT_MS = 10_000;

/**
 * Whether a service is switched on, which any of its `own` settings does. Half a set is a mistake
 * that would otherwise show only when a family first needs the service, so it stops the start.
 */
export function isConfigured(env, own, shared = []) {
  const given = own.find((name) => env[name]);
  if (!given) return false;

  const missing = [...own, ...shared].filter((name) => !env[name]);
  if (missing.length > 0) throw new Error(`${given} is set, so set ${missing.join(" and ")} too.`);
  return true;
}

export function readFileSetting(env, name, parse) {
  try {
    return parse(readFileSync(env[name]));
  } catch (error) {
    // A parser's message can quote the file, which holds a private key.
    const fault = error.syscall ? "cannot be read" : "is not the right kind of file";
    throw new Error(`${name} names ${env[name]}, which ${fault}.`);
  }
}

/** The PEM text of one of Apple's .p8 keys. */
export function readKeySetting(env, name) {
  return readFileSetting(env, name, createPrivateKey).export({ type: "pkcs8", format: "pem" });
}

export function appId(env) {
  return env.APP_ID || "app.pennywren";
}

/** A map of the vendors that are switched on, or null when none is. */
export function configuredVendors(vendors) {
  const configured = Object.entries(vendors).filter(([, vendor]) => vendor);
  return configured.length > 0 ? new Map(configured) : null;
}
