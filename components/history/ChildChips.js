import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { radius, sizes, space } from "../../design";
import { Avatar, Chip } from "../ui";

export const ChildChips = memo(function ChildChips({
  choice: { everyone, child: chosen, choose },
}) {
  const { t } = useTranslation("stats");
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("child")}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {everyone.map((child) => {
        const isChosen = child.id === chosen.id;
        return (
          <Chip
            key={child.id}
            role="radio"
            tone="inverse"
            selected={isChosen}
            label={isChosen ? child.name : null}
            aria-label={child.name}
            leading={<Avatar child={child} size={isChosen ? 34 : sizes.target} />}
            onPress={() => choose(child.id)}
            style={!isChosen && styles.avatarOnly}
          />
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // The padding leaves room for a focus ring, which the strip would otherwise cut off.
  strip: { flexGrow: 0, margin: -space.xs, borderRadius: radius.child },
  chips: { alignItems: "center", gap: 6, padding: space.xs },
  avatarOnly: { paddingStart: 0, paddingEnd: 0, paddingVertical: 0 },
});
