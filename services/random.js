import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

export function randomBytes(length) {
  return getRandomValues(new Uint8Array(length));
}

// Hermes has no global `crypto`, and a browser has no `randomUUID` over plain http.
export function newId() {
  return v4({ random: randomBytes(16) });
}
