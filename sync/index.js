import { createFamilyCache } from "../storage/familyCache.js";
import { openSavedState } from "../storage/savedState.js";
import { erase, scoped } from "../storage/scope.js";
import { createClock } from "./clock.js";
import { createCycle } from "./cycle.js";
import { openOutbox } from "./outbox.js";
import { openReplica } from "./replica.js";

/**
 * Opens `user`'s family from storage, with no network. `keyValue` and `documents` have
 * AsyncStorage's interface; `api` has `get` and `post`, which resolve to the answer's body.
 */
export async function openFamily({ user, api, keyValue, documents, newId, deviceNow = Date.now }) {
  const scope = `${scopeOfParent(user.uid)}.${user.familyId}`;
  const saved = await openSavedState(scoped(keyValue, `${scope}.remembered`), {
    clockOffset: 0,
    lastSyncedAt: null,
    refused: [],
  });
  // An answer that arrives after a sign-out must leave nothing behind.
  const remembered = {
    ...saved,
    save: async (changes) => !replica.isClosed() && saved.save(changes),
  };
  const clock = createClock(deviceNow, remembered);
  const replica = await openReplica({
    user,
    clock,
    newId,
    outbox: await openOutbox(scoped(keyValue, `${scope}.outbox`)),
    cache: createFamilyCache({
      keyValue: scoped(keyValue, `${scope}.cache`),
      documents: scoped(documents, `${scope}.cache`),
    }),
  });
  const { store, dispatch, warmUp, keepTime, close } = replica;
  const sync = createCycle({ api, replica, clock, remembered });
  return {
    user,
    scope,
    store,
    remembered,
    now: clock.now,
    dispatch,
    warmUp,
    sync,
    keepTime,
    close,
  };
}

/** Removes what this device keeps of a parent's families, unsent changes and photos included. */
export async function eraseFamilies({ uid, except, keyValue, documents }) {
  for (const store of [keyValue, documents]) {
    await erase(scoped(store, scopeOfParent(uid)), { exceptScope: except });
  }
}

// Unsent changes belong to one parent in one family, and must reach no other.
function scopeOfParent(uid) {
  return `family.${uid}`;
}
