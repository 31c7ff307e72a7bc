import { StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { radius } from "../../design";

// With no label it is decoration, for places where the words beside it give the figure.
export function Meter({
  value,
  max = 1,
  label,
  tone = "accent",
  track = "sunken",
  height = 8,
  grow,
  style,
}) {
  const { colors } = useTheme();
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  // A little progress is a whole dot, not a sliver.
  const filled = { height, width: `${percent}%`, minWidth: value > 0 ? height : 0 };
  const meaning = label && {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": percent,
  };
  return (
    <View
      {...meaning}
      style={[styles.bar, { height, backgroundColor: colors[track] }, grow && styles.grow, style]}
    >
      <View style={[styles.bar, filled, { backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.pill, overflow: "hidden" },
  grow: { flex: 1 },
});
