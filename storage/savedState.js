import { createStore } from "zustand/vanilla";

import { readAll, writeAll } from "./scope.js";

/** Small values that survive a restart: a zustand store that keeps each field under its own key. */
export async function openSavedState(keyValue, defaults = {}) {
  const saved = Object.fromEntries(await readAll(keyValue));
  const store = createStore(() => ({ ...defaults, ...saved }));

  /** Takes effect at once. Resolves to false when the device could not store it. */
  function save(changes) {
    store.setState(changes);
    return writeAll(keyValue, Object.entries(changes)).then(
      () => true,
      () => false,
    );
  }

  return { ...store, save };
}
