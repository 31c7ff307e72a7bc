import { createStore } from "zustand/vanilla";

import { openPreferences } from "../storage/preferences.js";
import { eraseFamilies, openFamily } from "../sync/index.js";
import { openSession } from "./session.js";

/**
 * Opens everything this device keeps, with no network. `account` is a store of { user, family,
 * endedBy }, where `family` is the user's open family, or null while they have none.
 */
export async function openDevice({ send, keyValue, documents, secrets, newId, deviceNow }) {
  const preferences = await openPreferences(keyValue, newId);
  const session = await openSession({ send, secrets, onUserChange });

  function familyOf(user) {
    if (!user?.familyId) return null;
    return openFamily({ user, api: session.api, keyValue, documents, newId, deviceNow });
  }

  async function onUserChange(user, endedBy) {
    const { family: left } = account.getState();
    // Without its family there is no PIN, so a child would be left holding a parent's account.
    const { isChildMode, deviceId } = preferences.getState();
    if (left && user && !user.familyId && isChildMode) return session.signOut(deviceId);

    await left?.close();
    // A parent who was only signed out by the server comes back to their unsent changes.
    if (left && endedBy !== "session_ended") {
      await eraseFamilies({ uid: left.user.uid, keyValue, documents });
    }
    // They may have been removed from that family in the meantime.
    if (user) await eraseFamilies({ uid: user.uid, except: user.familyId, keyValue, documents });
    // Whoever has just signed in, or made or joined the family, is a parent.
    if (user && !left) await preferences.save({ isChildMode: false, parentActiveAt: null });
    account.setState({ user, endedBy, family: await familyOf(user) });
  }

  const family = await familyOf(session.user());
  const account = createStore(() => ({ user: session.user(), family, endedBy: null }));
  return { preferences, session, account };
}
