import { useTranslation } from "react-i18next";

import { ChunkyCard, Column, Emoji, Words } from "../ui";

export function EmptyDiary() {
  const { t } = useTranslation("diary");
  return (
    <ChunkyCard variant="dashed" padding="xxl">
      <Column align="center" gap="sm">
        <Emoji emoji="📖" size={56} />
        <Words variant="lead" tone="muted" center>
          {t("diary.empty")}
        </Words>
      </Column>
    </ChunkyCard>
  );
}
