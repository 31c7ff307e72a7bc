import { Router } from "express";

const FEW_VERSIONS = 10;

function toCursor({ epoch, version }) {
  return `${epoch}.${version}`;
}

/** The version that a device has. Null when the family did not grow from it, as after a restore. */
function versionHeld({ query, parent }) {
  const [, epoch, digits] = /^(.+)\.(\d+)$/.exec(query.since) ?? [];
  return epoch === parent.epoch && Number(digits) <= parent.version ? Number(digits) : null;
}

export function syncRoutes({ store, clock, inFamily }, limitRequests) {
  // Most requests are this one, and the read that found the session has already answered it.
  function answerIdlePoll(req, res, next) {
    const cursor = toCursor(req.parent);
    if (req.query.since !== cursor) return next();
    res.json({ cursor, now: clock.now(), changes: {}, deleted: {} });
  }

  // Counting a request is a write, which would cost more than answering a device that keeps up.
  function limitLargePulls(req, res, next) {
    const held = versionHeld(req);
    const isKeepingUp = held !== null && req.parent.version - held <= FEW_VERSIONS;
    return isKeepingUp ? next() : limitRequests(req, res, next);
  }

  async function answerChanges(req, res) {
    const { familyId, epoch } = req.parent;
    const held = versionHeld(req);
    const now = clock.now();
    const { version, changes, deleted } = await store.changesSince(familyId, held, now);
    const isReset = held === null && Boolean(req.query.since);
    res.json({
      cursor: toCursor({ epoch, version }),
      now,
      changes,
      deleted,
      ...(isReset && { reset: true }),
    });
  }

  return Router().get("/sync", inFamily, answerIdlePoll, limitLargePulls, answerChanges);
}
