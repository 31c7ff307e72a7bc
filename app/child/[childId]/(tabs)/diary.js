import { useTranslation } from "react-i18next";

import { ChildPage } from "../../../../components/child";
import { DiaryInvitation, EmptyDiary, EntryList, MoodWeek } from "../../../../components/diary";
import { useDiary } from "../../../../hooks/diary/useDiary";
import { useLayout } from "../../../../hooks/useLayout";

export default function DiaryScreen() {
  const { t } = useTranslation("diary");
  const { isWide } = useLayout();
  const diary = useDiary();
  return (
    <ChildPage scroll={false} title={t("diary.title")}>
      <EntryList
        childId={diary.childId}
        entryPath={diary.entryPath}
        intro={
          <>
            <DiaryInvitation diary={diary} />
            {isWide && <MoodWeek childId={diary.childId} />}
          </>
        }
        empty={<EmptyDiary />}
      />
    </ChildPage>
  );
}
