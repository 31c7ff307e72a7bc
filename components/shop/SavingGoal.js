import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radius, sizes, space } from "../../design";
import { coinsToGo } from "../../domain/shop";
import { useChild } from "../../hooks/useChild";
import { useRecord } from "../../hooks/useRecords";
import { Column, Emoji, Meter, Row, Touchable, Words } from "../ui";

/** The reward that the child is saving for, if it is still for sale. */
export function SavingGoal() {
  const { t } = useTranslation("shop");
  const child = useChild();
  const reward = useRecord("rewards", child.savingForRewardId);
  if (!reward?.active) return null;

  const count = coinsToGo(child, reward);
  const progress = count > 0 ? t("coinsToGo", { count }) : t("goal.reached");
  return (
    <Touchable
      label={t("goal.spoken", { title: reward.title, progress })}
      onPress={() => router.navigate(`/child/${child.id}/shop`)}
      style={styles.goal}
    >
      <Emoji emoji={reward.emoji} size={48} />
      <Column grow gap="xs">
        <Row wrap gap="xs" align="flex-end" justify="space-between">
          <Column gap="none" style={styles.name}>
            <Words variant="label" tone="muted">
              {t("goal.saving")}
            </Words>
            <Words variant="childLabel">{reward.title}</Words>
          </Column>
          <Words variant="strong" tone={count > 0 ? "text" : "primary"}>
            {count > 0 ? t("toGo", { count }) : progress}
          </Words>
        </Row>
        <Meter tone="gold" height={14} value={child.coinBalance} max={reward.price} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  goal: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: sizes.childTarget,
    padding: space.xs,
    borderRadius: radius.lg,
  },
  name: { flexShrink: 1 },
});
