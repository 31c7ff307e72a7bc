import { useState } from "react";

import { centredCrop } from "../../domain/jigsaw/crop";
import { cropPhoto, pickPhoto } from "../../services/photoPicker";
import { usePhotoQueue } from "./usePhotos";

/** The photo being cropped. A pick that fails leaves the one before it in place. */
export function usePhotoDraft() {
  const queue = usePhotoQueue();
  const [draft, setDraft] = useState({});
  const change = (changes) => setDraft((before) => ({ ...before, ...changes }));

  async function pick(source) {
    const { photo, problem } = await pickPhoto(source);
    change({ problem, source, ...(photo && { photo, crop: centredCrop(photo) }) });
  }

  async function keepFor(puzzleId) {
    if (!draft.photo) {
      change({ problem: "missing" });
      return false;
    }
    try {
      await queue.add(puzzleId, await cropPhoto(draft.photo, draft.crop));
      return true;
    } catch {
      change({ problem: "notKept" });
      return false;
    }
  }

  return {
    ...draft,
    pick,
    setCrop: (crop) => change({ crop }),
    keepFor,
  };
}
