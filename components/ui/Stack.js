import { StyleSheet, View } from "react-native";

import { reusedStyle, space } from "../../design";

export function Row({ gap = "md", align = "center", justify, wrap, grow, style, ...rest }) {
  const layout = layoutOf(gap, align, justify);
  return (
    <View style={[styles.row, layout, wrap && styles.wrap, grow && styles.grow, style]} {...rest} />
  );
}

export function Column({ gap = "md", align, justify, grow, style, ...rest }) {
  const layout = layoutOf(gap, align, justify);
  return <View style={[layout, grow && styles.grow, style]} {...rest} />;
}

const layoutOf = reusedStyle((gap, alignItems, justifyContent) => ({
  gap: space[gap],
  alignItems,
  justifyContent,
}));

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap", maxWidth: "100%" },
  grow: { flex: 1 },
});
