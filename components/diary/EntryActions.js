import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DiscardSheet } from "../editor";
import { Button, Row, Words } from "../ui";
import { DeleteEntry } from "./DeleteEntry";

/** What became of unsaved writing, and the ways to throw it or the whole entry away. */
export function EntryActions({ editor }) {
  const { t } = useTranslation("diary");
  const [isAsking, setAsking] = useState(false);
  const { hasDraft, isDraftStored, isNew, discard } = editor;
  return (
    <>
      {hasDraft && (
        <Row wrap gap="xs" justify="space-between">
          <Words
            variant="note"
            role={isDraftStored ? undefined : "alert"}
            tone={isDraftStored ? "muted" : "danger"}
          >
            {t(isDraftStored ? "draft.kept" : "draft.notKept")}
          </Words>
          <Button variant="text" label={t("draft.discard")} onPress={() => setAsking(true)} />
        </Row>
      )}
      {!isNew && <DeleteEntry onDelete={editor.remove} />}
      <DiscardSheet exit={{ isAsking, stay: () => setAsking(false), discard }} />
    </>
  );
}
