import { createHash } from "node:crypto";
import { afterAll, beforeAll, describe, expect, test } from "@jest/globals";
import { decodeJwt, generateKeyPair, jwtVerify, UnsecuredJWT } from "jose";
import { createIdentity } from "../../../server/services/identity/index.js";
import { fakeIdToken } from "../../../test/fakes/identity.js";
import { mockIdentityProvider } from "../../../test/mocks/identityProvider.js";
import { startVendors, unreachable } from "../../../test/mocks/vendors.js";

const APPLE = "https://appleid.apple.com";
const CODE_OWNERS = { "code-1": "person-1", "code-2": "person-2" };
const sign = {};
const revoked = [];
let vendors, settings, identity, strangersKey;

beforeAll(async () => {
  vendors = await startVendors();
  strangersKey = (await generateKeyPair("RS256")).privateKey;
  sign.apple = await mockIdentityProvider(vendors, {
    keysRoute: "/appleid.apple.com/auth/keys",
    iss: APPLE,
    aud: "app.pennywren",
  });
  sign.google = await mockIdentityProvider(vendors, {
    keysRoute: "/www.googleapis.com/oauth2/v3/certs",
    iss: "https://accounts.google.com",
    aud: "ios-client",
  });

  const teamKey = vendors.issueAppleKey("sign-in.p8");
  vendors.routes.post("/appleid.apple.com/auth/:call", async ({ body, params }, response) => {
    const client = { issuer: "TEAM1", subject: body.client_id, audience: APPLE };
    const known = await jwtVerify(body.client_secret, teamKey.publicKey, client).catch(() => null);
    if (!known) return response.status(400).json({ error: "invalid_client" });
    if (params.call === "revoke") {
      revoked.push([body.token_type_hint, body.token]);
      return response.end();
    }
    const sub = body.grant_type === "authorization_code" && CODE_OWNERS[body.code];
    if (!sub) return response.status(400).json({ error: "invalid_grant" });
    response.json({ refresh_token: `refresh-${sub}`, id_token: await sign.apple({ sub }) });
  });

  settings = {
    APPLE_TEAM_ID: "TEAM1",
    APPLE_SIGN_IN_KEY_FILE: teamKey.file,
    APPLE_SIGN_IN_KEY_ID: "KEY1",
    GOOGLE_CLIENT_IDS: "web-client, ios-client",
  };
  identity = createIdentity(settings, vendors);
});

afterAll(() => vendors.close());

describe.each(["apple", "google"])("a token from %s", (provider) => {
  const verify = async (token, nonce) => identity.verify(provider, { idToken: await token, nonce });

  test("names the person, their e-mail and its expiry", async () => {
    const claims = { email: "sam@family.example", email_verified: true, exp: 4102444800 };

    expect(await verify(sign[provider](claims))).toMatchObject({
      subject: "person-1",
      email: "sam@family.example",
      expiresAt: "2100-01-01T00:00:00.000Z",
      revocationToken: null,
    });
  });

  test.each([
    [{}, null],
    [{ email: "a@b.example", email_verified: "false" }, null],
    [{ email: "a@b.example", email_verified: "true" }, "a@b.example"],
  ])("with %j has the e-mail %p", async (claims, email) => {
    expect(await verify(sign[provider](claims))).toMatchObject({ email });
  });

  test.each([
    ["forged", (issue) => issue({}, { key: strangersKey })],
    ["signed with an unlisted key", (issue) => issue({}, { key: strangersKey, kid: "other" })],
    [
      "signed with a shared secret",
      (issue) => issue({}, { key: new Uint8Array(32), alg: "HS256" }),
    ],
    ["unsigned", async (issue) => new UnsecuredJWT(decodeJwt(await issue())).encode()],
    ["expired", (issue) => issue({ exp: Math.floor(Date.now() / 1000) - 1 })],
    ["everlasting", (issue) => issue({ exp: undefined })],
    ["meant for another app", (issue) => issue({ aud: "app.other" })],
    ["from another issuer", (issue) => issue({ iss: "https://issuer.example" })],
    ["about nobody", (issue) => issue({ sub: undefined })],
    ["the stand-in's", () => fakeIdToken({ provider, subject: "person-1" })],
    ["nonsense", () => "a.b.c"],
  ])("gives nothing when it is %s", async (fault, makeToken) => {
    expect(await verify(makeToken(sign[provider]))).toBeNull();
  });

  test("that holds a nonce's hash works only with the nonce itself", async () => {
    const hash = createHash("sha256").update("secret").digest("hex");
    const token = await sign[provider]({ nonce: hash });

    expect(await verify(token, "secret")).toMatchObject({ subject: "person-1" });
    expect(await verify(token, hash)).toBeNull();
    expect(await verify(token)).toBeNull();
    expect(await verify(sign[provider](), "secret")).toBeNull();
  });

  test("has an id of its own, which respelling its signature does not change", async () => {
    const token = await sign[provider]();
    // The last character of a 256-byte signature has four unused bits.
    const twin = token.slice(0, -1) + String.fromCharCode(token.at(-1).charCodeAt(0) + 1);
    const { tokenId } = await verify(token);

    expect((await verify(twin)).tokenId).toBe(tokenId);
    expect((await verify(sign[provider]({ jti: "2" }))).tokenId).not.toBe(tokenId);
  });

  test("is not called bad when the provider cannot be reached", async () => {
    const cutOff = createIdentity(settings, { fetch: unreachable });
    const idToken = await sign[provider]();
    await expect(cutOff.verify(provider, { idToken })).rejects.toThrow("fetch failed");
  });
});

test("a provider that is not configured gives nothing", async () => {
  const googleOnly = createIdentity({ GOOGLE_CLIENT_IDS: "ios-client" }, vendors);

  expect(googleOnly.providers).toEqual(["google"]);
  expect(await googleOnly.verify("apple", { idToken: await sign.apple() })).toBeNull();
});

describe("Apple's authorization code", () => {
  async function signIn(authorizationCode, service = identity) {
    return service.verify("apple", { idToken: await sign.apple(), authorizationCode });
  }

  test("buys the token with which the sign-in is later revoked", async () => {
    const { revocationToken } = await signIn("code-1");
    await identity.revoke("apple", revocationToken);

    expect(revoked).toEqual([["refresh_token", "refresh-person-1"]]);
  });

  test("gives nothing when it is used up, or another person's", async () => {
    expect(await signIn("used-code")).toBeNull();
    expect(await signIn("code-2")).toBeNull();
  });

  test("does not blame the person when Apple refuses the server's own key", async () => {
    const wrongTeam = createIdentity({ ...settings, APPLE_TEAM_ID: "TEAM2" }, vendors);
    await expect(signIn("code-1", wrongTeam)).rejects.toThrow("invalid_client");
  });
});
