import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ChildPage } from "../../../../components/child";
import { DiaryEditor, EntryGate } from "../../../../components/diary";
import { useDiary } from "../../../../hooks/diary/useDiary";

export default function DiaryEntryScreen() {
  const { t } = useTranslation("diary");
  const { entryId } = useLocalSearchParams();
  const { childId, listPath } = useDiary();
  return (
    <EntryGate
      {...{ entryId, childId, listPath }}
      title={t("diary.title")}
      Frame={ChildPage}
      Editor={DiaryEditor}
    />
  );
}
