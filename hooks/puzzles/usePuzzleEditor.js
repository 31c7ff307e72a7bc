import { useState } from "react";

import { centredCrop } from "../../domain/jigsaw/crop";
import { puzzleSchema } from "../../domain/schemas/shop";
import { cropPhoto, pickPhoto } from "../../services/photoPicker";
import { useCommand } from "../useCommand";
import { useEditor } from "../useEditor";
import { useAllowance } from "../usePlan";
import { usePhotoQueue, usePhotoUri } from "./usePhotos";
import { useSyncPhotosNow } from "./usePhotoSync";

const BLANK = { title: "", pieces: 16, price: 10 };

export function usePuzzleEditor(puzzle) {
  const send = useCommand();
  const syncPhotosNow = useSyncPhotosNow();
  const isReadOnly = useAllowance("puzzles").isReadOnly(puzzle?.id);
  const draft = usePhotoDraft();
  const [upload, setUpload] = useState(null);
  const editor = useEditor({
    command: "puzzle.save",
    schema: puzzleSchema,
    record: puzzle,
    blank: BLANK,
    hasOtherEdits: Boolean(draft.photo),
    onSaved: () => draft.photo && watchUpload(),
  });
  const uri = usePhotoUri(editor.id);

  // The editor stays until the photo has gone up, or the parent chooses not to wait.
  function watchUpload() {
    syncPhotosNow();
    return new Promise((stopWatching) => setUpload({ stopWatching }));
  }

  const saveWithPhoto = editor.form.handleSubmit(async () => {
    if (await draft.keepFor(editor.id)) await editor.save();
  });

  return {
    ...editor,
    draft,
    upload,
    uri,
    needsPhoto: editor.isNew || Boolean(draft.photo) || !(uri || puzzle.imagePath || isReadOnly),
    isCutFixed: puzzle?.unlockedBy.length > 0,
    isReadOnly,
    save: editor.isNew || draft.photo ? saveWithPhoto : editor.save,

    remove() {
      editor.exit.leave();
      send("puzzle.delete", { id: editor.id });
    },
  };
}

/** The photo being cropped. A pick that fails leaves the one before it in place. */
function usePhotoDraft() {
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
