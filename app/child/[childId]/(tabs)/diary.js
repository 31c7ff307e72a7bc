import { useTranslation } from "react-i18next";

import { ChildPage } from "../../../../components/child";
import { DiaryInvitation, EmptyDiary, EntryList } from "../../../../components/diary";
import { useDiary } from "../../../../hooks/diary/useDiary";

export default function Diary() {
  const { t } = useTranslation("diary");
  const diary = useDiary();
  return (
    <ChildPage scroll={false} title={t("diary.title")}>
      <EntryList
        childId={diary.childId}
        entryPath={diary.entryPath}
        intro={<DiaryInvitation diary={diary} />}
        empty={<EmptyDiary />}
      />
    </ChildPage>
  );
}
