import { StyleSheet, View } from "react-native";

import { usePrefersCalm } from "../../hooks/usePrefersCalm";
import { moveFor, MOVES } from "./moves";

// The browser's own animations, compiled once, so that a tick adds no rule and runs no script a frame.
export function Moving({ move, delay = 0, times = 1, slower = 1, style, ...rest }) {
  const name = moveFor(move, usePrefersCalm());
  const timing = name && {
    animationDuration: `${MOVES[name].ms * slower}ms`,
    animationDelay: `${delay}ms`,
    animationIterationCount: times,
  };
  return <View style={[style, styles[name], timing]} {...rest} />;
}

const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(MOVES).map(([name, { frames, easing = "ease-out" }]) => [
      name,
      { animationKeyframes: frames, animationTimingFunction: easing, animationFillMode: "both" },
    ]),
  ),
);
