import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { listed } from "../domain/tables.js";
import { createPhotoAlbum } from "./photoAlbum.js";

const TRANSFER_TIMEOUT_MS = 120_000;
const REFUSALS = ["bad_image", "image_too_large"];

/**
 * Moves puzzle photos between this device and the server, apart from the outbox so that none holds
 * up a tick. The queue is not stored but derived: a photo whose puzzle has no image goes up, and an
 * image that is not here comes down. `uploads` is a store of { state, progress, error } by puzzle.
 */
export function createPhotoQueue({ family, api, photos, newId, isSignedIn }) {
  const album = createPhotoAlbum(photos, family.scope);
  const uploads = createStore(() => ({}));
  const alone = pLimit(1);
  const report = (puzzleId, upload) => uploads.setState({ [puzzleId]: upload });

  async function upload({ id }) {
    report(id, { state: "sending", progress: 0 });
    try {
      const form = new FormData();
      form.append("image", await album.formPartOf(id));
      await api.post(`/puzzles/${id}/image`, form, {
        headers: { "Content-Type": "multipart/form-data" },
        timeout: TRANSFER_TIMEOUT_MS,
        onUploadProgress({ progress = 0 }) {
          if (uploads.getState()[id].state === "sending")
            report(id, { state: "sending", progress });
        },
      });
      report(id, { state: "sent" });
    } catch (error) {
      const isRefused = REFUSALS.includes(error.code);
      report(id, { state: isRefused ? "refused" : "failed", error });
      if (!isRefused) throw error;
      await album.remove(id);
    }
  }

  async function download({ id, imagePath }) {
    const request = { responseType: "arraybuffer", timeout: TRANSFER_TIMEOUT_MS };
    const bytes = await api.get(imagePath, request);
    if (isSignedIn()) await album.write(id, fileOf(imagePath), bytes);
  }

  function transferFor({ id, imagePath }) {
    const { unsent, isOffline } = family.store.getState();
    if (isOffline || !isSignedIn()) return null;
    const photo = album.store.getState().held[id];
    if (imagePath) return photo?.file === fileOf(imagePath) ? null : download;
    const isOnServer = !unsentPuzzleIds(unsent).includes(id);
    return photo && isOnServer && uploads.getState()[id]?.state !== "sent" ? upload : null;
  }

  async function removeUnused() {
    for (const id of Object.keys(album.store.getState().held)) {
      const puzzle = family.store.getState().tables.puzzles.get(id);
      // A photo is added just before its puzzle is saved.
      const isUnused = puzzle ? puzzle.archivedAt : !uploads.getState()[id];
      if (isUnused) await album.remove(id);
    }
  }

  async function work() {
    const failures = await album.load();
    await removeUnused();
    for (const puzzle of listed(family.store.getState().tables.puzzles.values()).reverse()) {
      await transferFor(puzzle)?.(puzzle).catch((error) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  }

  return {
    album: album.store,
    loadAlbum: album.load,
    uploads,

    /** Makes every transfer that is due, newest first. Rejects if one is worth another try. */
    work: () => alone(work),

    async add(puzzleId, uri) {
      report(puzzleId, { state: "waiting" });
      await album.keep(puzzleId, `${newId()}.jpg`, uri);
    },
  };
}

export function unsentPuzzleIds(unsent) {
  return unsent.filter(({ type }) => type === "puzzle.save").map(({ input }) => input.id);
}

function fileOf(imagePath) {
  return imagePath.split("/").pop();
}
