import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { EntryGate, NoteEditor } from "../../../components/diary";
import { Page } from "../../../components/ui";

export default function NoteScreen() {
  const { t } = useTranslation("diary");
  const { id } = useLocalSearchParams();
  return (
    <EntryGate
      entryId={id}
      childId={null}
      title={t("notes.title")}
      listPath="/parent/notes"
      Frame={Page}
      Editor={NoteEditor}
    />
  );
}
