import { Router } from "express";
import { canContinue, fromCursor, toCursor } from "../family/cursor.js";

export function syncRoutes({ store, clock, inFamily }, limitRequests) {
  // Most requests are this one. The read that found the session has already answered it, so it
  // comes before the rate limit, which would cost a write.
  function answerIdlePoll(req, res, next) {
    const cursor = toCursor(req.parent);
    if (req.query.since !== cursor) return next();
    res.json({ cursor, now: clock.now(), changes: {}, deleted: {} });
  }

  async function answerChanges(req, res) {
    const { since } = req.query;
    const position = fromCursor(since);
    const now = clock.now();
    const { head, changes, deleted } = await store.changesSince(req.parent.familyId, position, now);
    const isReset = Boolean(since) && !canContinue(position, head);
    res.json({ cursor: toCursor(head), now, changes, deleted, ...(isReset && { reset: true }) });
  }

  return Router().get("/sync", inFamily, answerIdlePoll, limitRequests, answerChanges);
}
