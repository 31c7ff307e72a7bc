import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { usePuzzleEditor } from "../../hooks/puzzles/usePuzzleEditor";
import { useLayout } from "../../hooks/useLayout";
import { DeleteButton, EditorPage } from "../editor";
import { ReadOnlyNotice } from "../premium";
import { Column, Grid } from "../ui";
import { PhotoSection } from "./PhotoSection";
import { PhotoStatus } from "./PhotoStatus";
import { Players } from "./Players";
import { PuzzleFields } from "./PuzzleFields";
import { UploadSheet } from "./UploadSheet";

/** Makes a puzzle, or edits `puzzle`. */
export function PuzzleEditor({ puzzle }) {
  const { t } = useTranslation("puzzles");
  const { isWide, isLandscape } = useLayout();
  const editor = usePuzzleEditor(puzzle);
  const closed = editor.isReadOnly && { title: puzzle.title || t("untitled"), actions: null };

  // A problem with the photo is told above it, which may have scrolled away.
  const page = useRef(null);
  const { problem } = editor.draft;
  useEffect(() => {
    if (problem) page.current?.scrollTo({ y: 0 });
  }, [problem]);

  return (
    <EditorPage
      wide={isLandscape}
      scrollRef={page}
      editor={editor}
      title={t(puzzle ? "editor.edit" : "editor.new")}
      {...closed}
    >
      <Grid minWidth={320} maxColumns={isLandscape ? 2 : 1} gap={isWide ? "xxl" : "lg"}>
        <Column>
          <PhotoSection editor={editor} />
          {puzzle && !editor.draft.photo && <PhotoStatus puzzle={puzzle} />}
        </Column>
        <Column gap="lg">
          {editor.isReadOnly ? (
            <ReadOnlyNotice table="puzzles" />
          ) : (
            <PuzzleFields control={editor.control} isCutFixed={editor.isCutFixed} />
          )}
          {puzzle && <Players puzzle={puzzle} />}
          {puzzle && (
            <DeleteButton
              label={t("editor.delete.label")}
              title={t("editor.delete.title")}
              message={t("editor.delete.message")}
              onDelete={editor.remove}
            />
          )}
        </Column>
      </Grid>
      {editor.upload && (
        <UploadSheet id={editor.id} uri={editor.uri} onClose={editor.upload.stopWatching} />
      )}
    </EditorPage>
  );
}
