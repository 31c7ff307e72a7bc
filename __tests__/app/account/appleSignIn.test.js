import { createHash } from "node:crypto";
import { expect, jest, test } from "@jest/globals";
import { signInAsync } from "expo-apple-authentication";
import { digestStringAsync } from "expo-crypto";

import { appleSignIn } from "../../../services/signIn/apple";

jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  digestStringAsync: jest.fn(),
  randomUUID: () => globalThis.crypto.randomUUID(),
}));

const hashOf = (algorithm, text) => createHash(algorithm).update(text).digest("hex");
digestStringAsync.mockImplementation(async (...input) => hashOf(...input));

test("Apple gets the hash of a fresh nonce, and the server the nonce itself", async () => {
  signInAsync.mockResolvedValue({ identityToken: "token", authorizationCode: "code" });
  const earlier = await appleSignIn.askForCredential();
  const { nonce, ...rest } = await appleSignIn.askForCredential();

  expect(rest).toEqual({ idToken: "token", authorizationCode: "code" });
  expect(signInAsync.mock.lastCall[0].nonce).toBe(hashOf("sha256", nonce));
  expect(nonce).not.toBe(earlier.nonce);
});

test("backing out is no failure, but anything else is", async () => {
  signInAsync.mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" });
  await expect(appleSignIn.askForCredential()).resolves.toBeNull();
  signInAsync.mockRejectedValueOnce({ code: "ERR_REQUEST_FAILED" });
  await expect(appleSignIn.askForCredential()).rejects.toEqual({ code: "ERR_REQUEST_FAILED" });
});
