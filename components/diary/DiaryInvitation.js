import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";

import { FIRST_MOODS } from "../../constants/diary";
import { useLayout } from "../../hooks/useLayout";
import { Wren } from "../art";
import { Banner, ChunkyButton, ChunkyCard, Column, Row, Words } from "../ui";
import { MoodPicker } from "./MoodPicker";

export function DiaryInvitation({ diary: { prompt, hasDraft, write, writeFeeling } }) {
  const { t } = useTranslation("diary");
  const { isLargeText } = useLayout();
  return (
    <ChunkyCard variant="current">
      <Row>
        {!isLargeText && <Wren pose={hasDraft ? "standing" : "waving"} size={64} />}
        <Column grow gap="none">
          <Words variant="step" heading={2}>
            {t(hasDraft ? "diary.draftTitle" : "diary.invitation")}
          </Words>
          <Words tone="muted">{t(hasDraft ? "diary.draftMessage" : "diary.tapAFace")}</Words>
        </Column>
      </Row>
      {!hasDraft && (
        <>
          <MoodPicker moods={FIRST_MOODS} onChange={writeFeeling} />
          <Banner tone="coin" emoji="💡" title={t(`prompts.${prompt}`)} />
        </>
      )}
      <ChunkyButton
        icon={Pencil}
        label={t(hasDraft ? "draft.resume" : "diary.write")}
        onPress={write}
      />
    </ChunkyCard>
  );
}
