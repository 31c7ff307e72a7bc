import { StyleSheet, View } from "react-native";

import { palettes, radius } from "../../design";
import { Wren } from "../art";
import { Emoji, EmojiTile } from "../ui";

export const HERO_ASPECT = 2;

// Places and sizes are in hundredths of the picture's height.
const AROUND_THE_WREN = [
  { left: 2, top: 34, size: 27, turn: -10, emoji: "🦊", round: true },
  { left: 32, top: 6, size: 23, turn: 9, emoji: "🪥" },
  { left: 29, top: 68, size: 25, turn: -8, emoji: "🍿" },
  { left: 144, top: 4, size: 27, turn: 8, emoji: "🦄", round: true },
  { left: 173, top: 37, size: 24, turn: 12, emoji: "🧩" },
  { left: 145, top: 68, size: 27, turn: -6, emoji: "🦖", round: true },
];
const CROWN = { left: 103, top: 10, size: 25, turn: 14 };

export function PaywallHero({ height }) {
  const unit = height / 100;

  function placed({ left, top, turn }) {
    const transform = [{ rotate: `${turn}deg` }];
    return { position: "absolute", left: left * unit, top: top * unit, transform };
  }

  return (
    <View aria-hidden style={[styles.centred, { width: height * HERO_ASPECT, height }]}>
      <View style={[styles.centred, styles.disc, styles.ground, { width: height, height }]}>
        <Wren pose="cheering" size={74 * unit} style={{ marginTop: 10 * unit }} />
      </View>
      <View style={placed(CROWN)}>
        <Emoji emoji="👑" size={CROWN.size * unit} />
      </View>
      {AROUND_THE_WREN.map(({ emoji, round, ...spot }) => (
        <View key={emoji} style={placed(spot)}>
          <EmojiTile emoji={emoji} round={round} size={spot.size * unit} style={styles.ground} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  disc: { borderRadius: radius.pill },
  // Light in either appearance, as a dark ground swallows the fox's ears and the wren's legs.
  ground: { backgroundColor: palettes.light.card },
});
