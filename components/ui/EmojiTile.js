import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { reusedStyle } from "../../design";
import { Emoji } from "./Emoji";
import { useTone } from "./useTone";

export const EmojiTile = memo(function EmojiTile({
  emoji,
  size = 40,
  tone = "neutral",
  round,
  label,
  style,
  children,
}) {
  const { fill } = useTone(tone);
  return (
    <View style={[styles.tile, shapeOf(size, round), fill, style]}>
      <Emoji emoji={emoji} size={Math.round(size * 0.68)} label={label} />
      {children}
    </View>
  );
});

const shapeOf = reusedStyle((size, round) => ({
  width: size,
  height: size,
  borderRadius: size * (round ? 0.5 : 0.28),
}));

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
