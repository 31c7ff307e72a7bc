import { useTranslation } from "react-i18next";

import { LIMITS } from "../../domain/limits";
import { useEntryEditor } from "../../hooks/diary/useEntryEditor";
import { useLayout } from "../../hooks/useLayout";
import { DateField, Field, TextField } from "../fields";
import { Button, Page } from "../ui";
import { EntryActions } from "./EntryActions";

const PAGE_SHARE = 0.42;
const PHONE_PAGE_HEIGHT = 260;

export function NoteEditor(which) {
  const { t } = useTranslation("diary");
  const { isRoomy, height } = useLayout();
  const editor = useEntryEditor(which);
  const field = { control: editor.control, onChange: editor.keepDraft };

  return (
    <Page
      title={t(editor.isNew ? "notes.new" : "notes.edit")}
      onClose={editor.leave}
      actions={<Button label={t("save")} onPress={editor.save} />}
    >
      <Field {...field} name="date" as={DateField} label={t("notes.date")} />
      <Field
        {...field}
        name="text"
        as={TextField}
        multiline
        autoComplete="off"
        autoFocus={editor.isNew}
        label={t("notes.text")}
        placeholder={t("notes.placeholder")}
        limit={LIMITS.entryText}
        inputStyle={{ minHeight: isRoomy ? height * PAGE_SHARE : PHONE_PAGE_HEIGHT }}
      />
      <EntryActions editor={editor} />
    </Page>
  );
}
