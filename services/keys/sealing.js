import { base64 } from "@scure/base";
import nacl from "tweetnacl";

// The only file that encrypts. Keys, nonces and ciphertext are all base64 outside it.

const { keyLength, nonceLength } = nacl.secretbox;

export function newKey() {
  return base64.encode(nacl.randomBytes(keyLength));
}

/** A value the size of a key, from which neither `secret` nor another purpose's value follows. */
export function derive(purpose, secret) {
  const digest = nacl.hash(new TextEncoder().encode(`pennywren:${purpose}:${secret}`));
  return base64.encode(digest.subarray(0, keyLength));
}

export function fingerprintOf(key) {
  return derive("check", key);
}

/** Any JSON value, as { nonce, ciphertext }. */
export function seal(value, key) {
  const nonce = nacl.randomBytes(nonceLength);
  const plain = new TextEncoder().encode(JSON.stringify(value));
  const box = nacl.secretbox(plain, nonce, base64.decode(key));
  return { nonce: base64.encode(nonce), ciphertext: base64.encode(box) };
}

/** The sealed value, or null when it is damaged or was sealed with another key. */
export function unseal({ nonce, ciphertext }, key) {
  try {
    const plain = nacl.secretbox.open(...[ciphertext, nonce, key].map(base64.decode));
    return plain && JSON.parse(new TextDecoder().decode(plain));
  } catch {
    return null;
  }
}

// A nonce's base64 has no padding, so the two parts joined are still base64.
const NONCE_CHARACTERS = (nonceLength / 3) * 4;

/** `seal`, as one string. */
export function wrap(value, key) {
  const { nonce, ciphertext } = seal(value, key);
  return nonce + ciphertext;
}

export function unwrap(wrapped, key) {
  const nonce = wrapped.slice(0, NONCE_CHARACTERS);
  return unseal({ nonce, ciphertext: wrapped.slice(NONCE_CHARACTERS) }, key);
}
