import { ApiError } from "../apiError.js";

/**
 * Middleware that sets `req.parent`. The session and its family are read on every request, so
 * signing out, being removed and joining all take effect at once.
 */
export function createGuards({ store, secrets }) {
  async function findParent(req) {
    const token = req.get("Authorization")?.match(/^Bearer +(.+)$/i)?.[1];
    const claims = token && (await secrets.readToken("access", token));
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
