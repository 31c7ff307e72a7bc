import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

/**
 * The one photo that this device holds for each puzzle. `store` has them by puzzle id, as
 * { file, uri }. A photo's name says all there is to know, so no index can disagree with the files.
 */
export function createPhotoAlbum(photos, scope) {
  const prefix = `${scope}.photo.`;
  const nameOf = (puzzleId, file) => `${prefix}${puzzleId}.${file}`;
  const store = createStore(() => ({ isLoaded: false, held: {} }));
  const inTurn = pLimit(1);
  let isAllRead = false;

  async function show(puzzleId, file) {
    const uri = await photos.uriOf(nameOf(puzzleId, file));
    const { held } = store.getState();
    store.setState({ held: { ...held, [puzzleId]: { file, uri } } });
    const replaced = held[puzzleId]?.file;
    if (replaced && replaced !== file) await photos.remove(nameOf(puzzleId, replaced));
  }

  async function read(name) {
    const [puzzleId, ...file] = name.slice(prefix.length).split(".");
    const held = store.getState().held[puzzleId];
    if (!held) await show(puzzleId, file.join("."));
    else if (nameOf(puzzleId, held.file) !== name) await photos.remove(name);
  }

  /** Resolves to the errors of what could not be read, which the next call tries again. */
  async function load() {
    if (isAllRead) return [];
    const failures = [];
    function note(error) {
      failures.push(error);
    }
    for (const name of (await photos.names().catch(note)) ?? []) {
      if (name.startsWith(prefix)) await read(name).catch(note);
    }
    isAllRead = failures.length === 0;
    store.setState({ isLoaded: true });
    return failures;
  }

  async function add(save, puzzleId, file, source) {
    await load();
    await save(nameOf(puzzleId, file), source);
    await show(puzzleId, file);
  }

  async function remove(puzzleId) {
    const { [puzzleId]: photo, ...held } = store.getState().held;
    store.setState({ held });
    await photos.remove(nameOf(puzzleId, photo.file));
  }

  return {
    store,
    load: () => inTurn(load),
    keep: (puzzleId, file, uri) => inTurn(add, photos.keep, puzzleId, file, uri),
    write: (puzzleId, file, bytes) => inTurn(add, photos.write, puzzleId, file, bytes),
    remove: (puzzleId) => inTurn(remove, puzzleId),
    formPartOf: (puzzleId) =>
      photos.formPartOf(nameOf(puzzleId, store.getState().held[puzzleId].file)),
  };
}
