import { readAll, writeAll } from "../storage/scope.js";

/** Commands the server has not confirmed, oldest first, each stored under a key of its own. */
export async function openOutbox(keyValue) {
  const stored = (await readAll(keyValue)).filter(([, mutation]) => mutation?.id);
  let entries = stored.map(([key, mutation]) => ({ key, mutation, isStored: true }));
  let dropped = [];
  let lastNumber = Number.parseInt(entries.at(-1)?.key ?? "0", 10);

  return {
    list: () => entries.map((entry) => entry.mutation),

    add(mutation) {
      lastNumber += 1;
      const key = `${String(lastNumber).padStart(10, "0")}.${mutation.id}`;
      entries.push({ key, mutation, isStored: false });
    },

    drop(ids) {
      dropped = [...dropped, ...entries.filter(({ mutation }) => ids.has(mutation.id))];
      entries = entries.filter(({ mutation }) => !ids.has(mutation.id));
    },

    /** Stores what was added, and anything an earlier try could not. */
    async storeAdded() {
      const unstored = entries.filter((entry) => !entry.isStored);
      const pairs = unstored.map(({ key, mutation }) => [key, mutation]);
      await writeAll(keyValue, pairs);
      for (const entry of unstored) entry.isStored = true;
    },

    async removeDropped() {
      const keys = dropped.map((entry) => entry.key);
      await keyValue.multiRemove(keys);
      dropped = dropped.slice(keys.length);
    },
  };
}
