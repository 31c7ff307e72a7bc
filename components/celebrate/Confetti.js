import { memo, useDeferredValue } from "react";
import { StyleSheet } from "react-native";

import { confettiColors } from "../../design";
import { pickOne, seededRandom } from "../../domain/random";
import { usePrefersCalm } from "../../hooks/usePrefersCalm";
import { Moving } from "./Moving";

const COUNT = 36;
const random = seededRandom("confetti");

const PIECES = Array.from({ length: COUNT }, (_, index) => ({
  fall: {
    move: pickOne(random, ["fallLeft", "fallStraight", "fallRight"]),
    delay: Math.round(random() * 900),
    slower: 0.7 + random() / 2,
  },
  restingAt: { top: `${Math.round(random() * 60)}%` },
  look: {
    left: `${Math.round((100 * index) / COUNT)}%`,
    backgroundColor: confettiColors[index % confettiColors.length],
    ...(index % 4 === 0 && { height: 10, borderRadius: 5 }),
  },
}));

/** Falls once over the whole of its parent, and lets touches through. */
export const Confetti = memo(function Confetti() {
  const prefersCalm = usePrefersCalm();
  // What is being celebrated paints first.
  const pieces = useDeferredValue(PIECES, []);
  return (
    <Moving aria-hidden move={prefersCalm && "burst"} slower={2} style={styles.sky}>
      {pieces.map(({ fall, restingAt, look }, index) => (
        <Moving key={index} {...fall} style={[styles.piece, look, prefersCalm && restingAt]} />
      ))}
    </Moving>
  );
});

const styles = StyleSheet.create({
  sky: { position: "absolute", inset: 0, zIndex: 2, overflow: "hidden", pointerEvents: "none" },
  piece: { position: "absolute", top: -20, width: 10, height: 15, borderRadius: 3 },
});
