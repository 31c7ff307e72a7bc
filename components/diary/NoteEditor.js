import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LIMITS } from "../../domain/limits";
import { useEntryEditor } from "../../hooks/diary/useEntryEditor";
import { DateField, Field, TextField } from "../fields";
import { Button, Page } from "../ui";
import { EntryActions } from "./EntryActions";

export function NoteEditor(which) {
  const { t } = useTranslation("diary");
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
        inputStyle={styles.page}
      />
      <EntryActions editor={editor} />
    </Page>
  );
}

const styles = StyleSheet.create({ page: { minHeight: 260 } });
