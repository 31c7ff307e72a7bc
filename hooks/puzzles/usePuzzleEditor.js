import { useState } from "react";

import { puzzleSchema } from "../../domain/schemas/shop";
import { useCommand } from "../useCommand";
import { useEditor } from "../useEditor";
import { useAllowance } from "../usePlan";
import { usePhotoDraft } from "./usePhotoDraft";
import { usePhotoUri } from "./usePhotos";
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
