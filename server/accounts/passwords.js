import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import pLimit from "p-limit";
import { guess } from "./attempts.js";

const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

// scrypt shares Node's four threads with token checks and files, so it may never hold them all.
const inTurn = pLimit(2);

// Checked in place of a missing hash, so that an unknown address takes as long as a known one.
const NOBODY = toHash(randomBytes(16), randomBytes(KEY_BYTES));

function toHash(salt, key) {
  return ["scrypt", COST.N, COST.r, COST.p, salt.toString("hex"), key.toString("hex")].join("$");
}

// Keyboards differ in how they compose an accented letter.
function derive(password, salt, cost) {
  return promisify(scrypt)(password.normalize("NFKC"), salt, KEY_BYTES, cost);
}

async function matches(password, hash) {
  const [, N, r, p, salt, key] = hash.split("$");
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  return timingSafeEqual(
    await derive(password, Buffer.from(salt, "hex"), cost),
    Buffer.from(key, "hex"),
  );
}

export async function hashPassword(password) {
  const salt = randomBytes(16);
  return toHash(salt, await inTurn(() => derive(password, salt, COST)));
}

/** Whether the password is right. Every route that asks counts towards the same lock. */
export function checkPassword(parts, { email, passwordHash }, password) {
  return inTurn(() =>
    guess(parts, "password", email, () => matches(password, passwordHash ?? NOBODY)),
  );
}
