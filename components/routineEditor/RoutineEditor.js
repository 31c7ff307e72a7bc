import { memo } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useAnimatedRef } from "react-native-reanimated";

import { useRoutineEditor } from "../../hooks/routines/useRoutineEditor";
import { EditorPage } from "../editor";
import { Field } from "../fields";
import { AfterFirstPaint } from "../lists";
import { DeleteRoutineButton } from "../routines";
import { Column, DoubleTapGuard, Grid, ListGroup, Toggle } from "../ui";
import { PreviewRow } from "./PreviewRow";
import { RoutineFields } from "./RoutineFields";
import { SaveBlockers } from "./SaveBlockers";
import { StepsField } from "./StepsField";

/** Edits `routine` as it was when opened, or makes a new one from `draft`. */
export const RoutineEditor = memo(
  Editor,
  (before, after) => before.routine?.id === after.routine?.id,
);

function Editor({ routine, draft }) {
  const { t } = useTranslation("routines");
  const editor = useRoutineEditor({ routine, draft });
  const scrollRef = useAnimatedRef();
  const { form, control } = editor;
  const { errors } = form.formState;

  return (
    <GestureHandlerRootView>
      <EditorPage
        wide
        editor={editor}
        title={t(editor.isNew ? "editor.new" : "editor.edit")}
        scrollRef={scrollRef}
        footer={Object.keys(errors).length > 0 && <SaveBlockers errors={errors} />}
      >
        <Grid minWidth={360} maxColumns={2} gap="xl">
          <RoutineFields control={control} onTitleTyped={editor.suggestIcon} />
          <AfterFirstPaint>
            <Column gap="xl">
              <StepsField form={form} scrollRef={scrollRef} />
              <ListGroup>
                <PreviewRow form={form} />
                <Field
                  control={control}
                  name="active"
                  as={Toggle}
                  label={t("editor.active")}
                  hint={t("editor.activeHint")}
                />
              </ListGroup>
              {routine && <DeleteRoutineButton routine={routine} onDelete={editor.remove} />}
            </Column>
          </AfterFirstPaint>
        </Grid>
      </EditorPage>
      {editor.isNew && <DoubleTapGuard />}
    </GestureHandlerRootView>
  );
}
