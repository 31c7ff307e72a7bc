import { openSavedState } from "./savedState.js";
import { scoped } from "./scope.js";

// These belong to the device, and outlive a sign-out.
const DEFAULTS = {
  deviceId: null,
  appearance: "system",
  sound: true,
  haptics: true,
  reminders: true,
  isParentsOwn: false,
  // A reinstall on iOS keeps the tokens but not this, so it must start out locked.
  isChildMode: true,
  // When a parent who came in by PIN last touched the screen.
  parentActiveAt: null,
  wrongPins: 0,
  pinLockedAt: null,
  // The answers of Family Setup, until the new family is open.
  setupDraft: null,
};

export async function openPreferences(keyValue, newId) {
  const preferences = await openSavedState(scoped(keyValue, "device"), DEFAULTS);
  if (!preferences.getState().deviceId) await preferences.save({ deviceId: newId() });
  return preferences;
}
