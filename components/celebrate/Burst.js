import { useDeferredValue } from "react";
import { StyleSheet } from "react-native";

import { Moving } from "./Moving";
import { SPRINKLE_KINDS, Sprinkles } from "./Sprinkles";

/** Bursts once from the middle of its parent. Each `turn` throws a different shape from the last. */
export function Burst({ turn, size = 128 }) {
  // What is being celebrated paints first.
  if (!useDeferredValue(true, false)) return null;
  const centred = { marginTop: -size / 2, marginLeft: -size / 2 };
  return (
    <Moving move="burst" style={[styles.burst, centred]}>
      <Sprinkles kind={SPRINKLE_KINDS[turn % SPRINKLE_KINDS.length]} size={size} />
    </Moving>
  );
}

const styles = StyleSheet.create({
  burst: { position: "absolute", top: "50%", left: "50%", pointerEvents: "none" },
});
