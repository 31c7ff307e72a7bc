import { useStore } from "zustand";

import { useOpenFamily } from "../../context/FamilyContext";
import { openEntry, sealEntry } from "../../services/keys";
import { useKeys } from "./useKeys";

// Each author has one draft of a new entry, and one for each entry left half edited.
const NEW = "new";

function nameOf(childId) {
  return `drafts.${childId ?? "notes"}`;
}

export function useHasDraft(childId, entryId = NEW) {
  const { remembered } = useOpenFamily();
  return useStore(remembered, (state) => Boolean(state[nameOf(childId)]?.[entryId]));
}

/** Unsaved writing, kept on this device only and sealed like an entry. */
export function useDraft(childId, entryId = NEW) {
  const { remembered, store } = useOpenFamily();
  const { keys, current } = useKeys();
  const name = nameOf(childId);

  function replace(sealed) {
    const { entries } = store.getState().tables;
    const living = Object.entries(remembered.getState()[name] ?? {}).filter(
      ([id]) => id === NEW || entries.has(id),
    );
    return remembered.save({ [name]: { ...Object.fromEntries(living), [entryId]: sealed } });
  }

  return {
    read() {
      const sealed = remembered.getState()[name]?.[entryId];
      return sealed && openEntry(sealed, keys).content;
    },
    /** Resolves to false when the device had no room for it. */
    keep: (values) => replace(sealEntry(values, current)),
    drop: () => replace(undefined),
  };
}
