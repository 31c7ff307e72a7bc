import { StyleSheet, View } from "react-native";

import { Emoji } from "./Emoji";
import { useTone } from "./useTone";

export function EmojiTile({ emoji, size = 40, tone = "neutral", round, label, style, children }) {
  const { fill } = useTone(tone);
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.28) };
  return (
    <View style={[styles.tile, shape, fill, style]}>
      <Emoji emoji={emoji} size={Math.round(size * 0.68)} label={label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
