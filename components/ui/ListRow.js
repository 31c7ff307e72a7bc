import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { radius, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Emoji } from "./Emoji";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

const NARROWEST_TITLE = 96;

// `trailing` is part of the row. `action` is a control of its own, so it sits outside the row's.
export function ListRow({
  title,
  subtitle,
  icon,
  emoji,
  leading,
  value,
  trailing,
  action,
  danger,
  large,
  flush,
  chevron,
  style,
  ...rest
}) {
  const { fontScale } = useLayout();
  const Frame = rest.onPress ? Touchable : View;
  const titleWidth = NARROWEST_TITLE * fontScale;
  // A name takes only the width it needs, so a short one keeps `trailing` on its line.
  const isName = large && !subtitle;

  const row = (
    <Frame
      style={[
        styles.row,
        flush && styles.flush,
        action && [styles.stretch, { flexBasis: titleWidth + space.giant }],
        style,
      ]}
      {...rest}
    >
      {leading}
      {emoji && <Emoji emoji={emoji} size={30} />}
      {icon && <Icon icon={icon} size={22} tone={danger ? "danger" : "accent"} />}
      <View style={[styles.wrapping, styles.middle]}>
        <View style={[styles.stretch, !isName && { flexBasis: titleWidth }]}>
          <Words variant={large ? "section" : "strong"} tone={danger ? "danger" : "text"}>
            {title}
          </Words>
          {subtitle ? (
            <Words variant="note" tone="muted">
              {subtitle}
            </Words>
          ) : null}
        </View>
        {value !== undefined && <Words tone="muted">{value}</Words>}
        {trailing}
      </View>
      {(chevron ?? (rest.onPress && !action && !trailing)) && (
        <Icon icon={ChevronRight} tone="muted" />
      )}
    </Frame>
  );
  if (!action) return row;

  return (
    <View style={styles.wrapping}>
      {row}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 56,
    borderRadius: radius.sm,
    paddingVertical: space.md,
  },
  flush: { minHeight: 0, paddingVertical: 0 },
  wrapping: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md },
  middle: { flex: 1, rowGap: space.xs },
  stretch: { flexGrow: 1, flexShrink: 1 },
  action: { marginStart: "auto", maxWidth: "100%", paddingVertical: space.sm },
});
