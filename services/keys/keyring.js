import pLimit from "p-limit";

import { fingerprintOf, newKey, unwrap, wrap } from "./sealing.js";

// Two rules keep every entry readable. A new key seals nothing until the server has accepted it, so
// when two devices start one at once the loser has lost nothing. And a key leaves secure storage
// only once the server holds an envelope of it that this device can open.

const DEVICE_SECRET = "deviceSecret";
export const PROPOSED_KEY = "proposedKey";

const inTurn = pLimit(1);

export function keyringNameOf(familyId) {
  return `familyKeys.${familyId}`;
}

/**
 * Makes a key to propose to the server, and resolves to its fingerprint. It is stored first, and a
 * retry proposes the same one, so a lost answer never leaves a family with a key nobody has.
 */
export function createFamilyKey(secrets) {
  return inTurn(async () => fingerprintOf(await readOrMake(secrets, PROPOSED_KEY)));
}

/** The keys that this device holds for an open `family`, each as { version, key }. */
export function keyringOf({ secrets, deviceId, family }) {
  const name = keyringNameOf(family.user.familyId);
  const read = async () => JSON.parse(await secrets.getItem(name)) ?? [];
  const write = (keys) =>
    keys.length > 0 ? secrets.setItem(name, JSON.stringify(keys)) : secrets.removeItem(name);

  // Every envelope is tried: a reinstall on iOS keeps the device's secret but not its id.
  async function envelopedKeys() {
    const secret = await secrets.getItem(DEVICE_SECRET);
    return [...family.store.getState().tables.keyEnvelopes.values()]
      .map((envelope) => ({
        version: envelope.keyVersion,
        key: secret && unwrap(envelope.wrappedKey, secret),
      }))
      .filter(({ key }) => key);
  }

  async function acceptedProposal() {
    const key = await secrets.getItem(PROPOSED_KEY);
    const state = family.store.getState();
    const { keyCheck, keyVersion } = state.tables.families.get(family.user.familyId);
    const isAccepted = key && !isStartingKey(state) && fingerprintOf(key) === keyCheck;
    return isAccepted ? [{ version: keyVersion, key }] : [];
  }

  async function sendEnvelopes(keys) {
    if (keys.length === 0) return;
    const secret = await readOrMake(secrets, DEVICE_SECRET);
    await family.dispatch(
      keys.map(({ version, key }) => ({
        type: "keyEnvelope.save",
        input: { deviceId, keyVersion: version, wrappedKey: wrap(key, secret) },
      })),
    );
  }

  /** Collects every key within reach, `received` too, and sees that each is stored and enveloped. */
  async function gather(received = []) {
    const stored = await read();
    const enveloped = await envelopedKeys();
    const accepted = await acceptedProposal();
    const keys = distinct([...stored, ...enveloped, ...accepted, ...received]);
    if (keys.length > stored.length) await write(keys);
    if (accepted.length > 0) await secrets.removeItem(PROPOSED_KEY);
    await sendEnvelopes(without(keys, enveloped));
    return keys;
  }

  /** At sign-out. A key whose envelope may not have arrived stays for the next sign-in. */
  async function forget() {
    const isSending = hasUnsent(family.store.getState(), "keyEnvelope.save");
    if (!isSending) await write(without(await read(), await envelopedKeys()));
  }

  return { gather: (received) => inTurn(gather, received), forget: () => inTurn(forget) };
}

/** True while the family's `keyCheck` is only this device's proposal. */
export function isStartingKey(state) {
  return hasUnsent(state, "family.startKey");
}

function hasUnsent({ unsent }, type) {
  return unsent.some((mutation) => mutation.type === type);
}

async function readOrMake(secrets, name) {
  const stored = await secrets.getItem(name);
  if (stored) return stored;
  const made = newKey();
  await secrets.setItem(name, made);
  return made;
}

function distinct(keys) {
  return [...new Map(keys.map((held) => [held.key, held])).values()];
}

function without(keys, others) {
  return keys.filter(({ key }) => !others.some((other) => other.key === key));
}
