import nacl from "tweetnacl";

import { randomBytes } from "../random";

// Hermes has no global `crypto`. The app reaches this folder only through here, so this runs first.
nacl.setPRNG((bytes, length) => bytes.set(randomBytes(length)));

export { claimKeys, fetchRecovery, offerKeys } from "./codes";
export { openEntry, sealEntry } from "./entries";
export { createFamilyKey, isStartingKey, keyringOf } from "./keyring";
export { fingerprintOf } from "./sealing";
