import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { ChunkyCard, Emoji, Words } from "../ui";

export function EmptyDiary() {
  const { t } = useTranslation("diary");
  const { isRoomy } = useLayout();
  return (
    <ChunkyCard variant="dashed" padding="xxl" gap="sm" style={styles.card}>
      <Emoji emoji="📖" size={isRoomy ? 112 : 56} />
      <Words variant="lead" tone="muted" center>
        {t("diary.empty")}
      </Words>
    </ChunkyCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
