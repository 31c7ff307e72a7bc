import { exportJWK, generateKeyPair, SignJWT } from "jose";

/** Publishes a key set at `keysRoute`, and returns a function that signs ID tokens with it. */
export async function mockIdentityProvider({ routes }, { keysRoute, ...usualClaims }) {
  const { privateKey, publicKey } = await generateKeyPair("RS256");
  const header = { alg: "RS256", kid: "current" };
  const keys = [{ ...(await exportJWK(publicKey)), ...header }];
  routes.get(keysRoute, (request, response) => response.json({ keys }));

  return function signIdToken(claims, { key = privateKey, ...otherHeader } = {}) {
    const iat = Math.floor(Date.now() / 1000);
    return new SignJWT({ sub: "person-1", iat, exp: iat + 600, ...usualClaims, ...claims })
      .setProtectedHeader({ ...header, ...otherHeader })
      .sign(key);
  };
}
