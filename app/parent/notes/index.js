import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { EntryList, NotesIntro } from "../../../components/diary";
import { Blank, Button, Page } from "../../../components/ui";
import { useKeys } from "../../../hooks/diary/useKeys";
import { goBack } from "../../../services/navigation";

const PATH = "/parent/notes";

function write() {
  router.push(`${PATH}/new`);
}

export default function NotesScreen() {
  const { t } = useTranslation("diary");
  const { current } = useKeys();
  return (
    <Page
      scroll={false}
      title={t("notes.title")}
      onBack={() => goBack("/parent")}
      actions={current && <Button pill icon={Plus} label={t("notes.new")} onPress={write} />}
    >
      <EntryList
        childId={null}
        entryPath={PATH}
        intro={<NotesIntro onWrite={write} />}
        empty={
          <Blank
            pose="thinking"
            title={t("notes.emptyTitle")}
            message={t("notes.emptyMessage")}
            action={{ label: t("notes.write"), onPress: write }}
          />
        }
      />
    </Page>
  );
}
