import { useState } from "react";

import { entrySchema } from "../../domain/schemas/diary";
import { sealEntry } from "../../services/keys";
import { goBack } from "../../services/navigation";
import { newId } from "../../services/random";
import { useToday } from "../useClock";
import { useCommand } from "../useCommand";
import { useSchemaForm } from "../useEditor";
import { useDraft, useHasDraft } from "./useDraft";
import { useKeys } from "./useKeys";

const BLANK = { text: "", mood: null, prompt: null };

/**
 * Writes `entry`, or a new one, starting from `content`. Every change is kept as a draft, so leaving
 * loses nothing and needs no question.
 */
export function useEntryEditor({ childId, entry, content, listPath }) {
  const send = useCommand();
  const today = useToday();
  const { current } = useKeys();
  const draft = useDraft(childId, entry?.id);
  const hasDraft = useHasDraft(childId, entry?.id);
  const [isDraftStored, setDraftStored] = useState(true);
  const [{ id, start }] = useState(() => ({
    id: entry?.id ?? newId(),
    start: draft.read() ?? { ...BLANK, ...content, date: entry?.date ?? today },
  }));
  const form = useSchemaForm(entrySchema, start);

  function leaveWithoutDraft() {
    draft.drop();
    goBack(listPath);
  }

  const save = form.handleSubmit(async ({ date, ...written }) => {
    const authorType = childId ? "child" : "parent";
    const sealed = sealEntry(written, current);
    if (await send("entry.save", { id, authorType, childId, date, ...sealed })) leaveWithoutDraft();
  });

  return {
    control: form.control,
    date: start.date,
    isNew: !entry,
    hasDraft,
    isDraftStored,
    keepDraft: () => draft.keep(form.getValues()).then(setDraftStored),
    save: () => save(),
    discard: leaveWithoutDraft,
    leave: () => goBack(listPath),

    remove() {
      leaveWithoutDraft();
      send("entry.delete", { id });
    },
  };
}
