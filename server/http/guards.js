import { ApiError } from "../apiError.js";

const TOKENS_REMEMBERED = 20_000;

/**
 * Middleware that sets `req.parent`. The session and its family are read on every request, so
 * signing out, being removed and joining all take effect at once.
 */
export function createGuards({ store, secrets }) {
  const verified = new Map();

  // A device shows the same token every two seconds, so its signature is checked only once.
  async function readAccessToken(token) {
    if (verified.get(token)?.exp > Date.now() / 1000) return verified.get(token);
    const claims = await secrets.readToken("access", token);
    if (verified.size >= TOKENS_REMEMBERED) verified.clear();
    if (claims) verified.set(token, claims);
    return claims;
  }

  async function findParent(req) {
    const token = req.get("Authorization")?.match(/^Bearer +(.+)$/i)?.[1];
    const claims = token && (await readAccessToken(token));
    const parent = claims && (await store.sessions.findParent(claims.sid));
    if (!parent) throw new ApiError("unauthorized");
    return parent;
  }

  return {
    async signedIn(req, res, next) {
      req.parent = await findParent(req);
      next();
    },

    async inFamily(req, res, next) {
      req.parent = await findParent(req);
      if (!req.parent.familyId) throw new ApiError("no_family");
      next();
    },
  };
}
