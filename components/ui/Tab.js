import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { formatNumber } from "../../utils/format";
import { Emoji } from "./Emoji";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

export const Tab = memo(function Tab({
  name,
  label,
  icon,
  emoji,
  badge,
  selected,
  onSelect,
  shape,
  pictureOnly,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRail = shape === "rail";
  const selectedTone = emoji ? "text" : "accent";
  const tone = selected ? selectedTone : "muted";
  const marksIconOnly = shape === "bar" && !emoji;

  const count = badge > 0 && (
    <View style={[styles.badge, !isRail && styles.perched, pictureOnly && styles.lower]}>
      <Words variant="caption" tone="onDanger" center allowFontScaling={false} style={styles.count}>
        {formatNumber(badge)}
      </Words>
    </View>
  );

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      label={badge > 0 ? t("tabWithBadge", { label, count: badge }) : label}
      repeatable
      onPress={() => onSelect(name)}
      style={[
        styles.tab,
        styles[shape],
        emoji && styles.chunky,
        selected && !marksIconOnly && styles.selected,
      ]}
    >
      {emoji ? (
        <Emoji emoji={emoji} size={32} />
      ) : (
        <View style={marksIconOnly && [styles.halo, selected && styles.selected]}>
          <Icon icon={icon} size={23} tone={tone} strokeWidth={2} />
        </View>
      )}
      {!pictureOnly && (
        <Words variant={isRail ? "strong" : "caption"} tone={tone} grow={isRail} numberOfLines={1}>
          {label}
        </Words>
      )}
      {count}
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  tab: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.field,
    borderRadius: radius.md,
  },
  bar: { flex: 1 },
  compact: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  rail: { flexDirection: "row", gap: space.md, paddingHorizontal: space.md },
  chunky: { minHeight: sizes.childTarget + space.xs, borderRadius: radius.lg },
  halo: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.lg },
  selected: { backgroundColor: colors.accentSoft },
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  // Part of the icon, which does not grow with the text either.
  count: { fontSize: 12, lineHeight: 16 },
  perched: { position: "absolute", top: -2, start: "58%" },
  lower: { top: space.xs },
}));
