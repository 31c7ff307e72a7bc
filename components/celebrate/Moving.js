import Animated from "react-native-reanimated";

import { usePrefersCalm } from "../../hooks/usePrefersCalm";
import { moveFor, MOVES } from "./moves";

/** A view that plays one of the moves when it mounts, or when `move` changes. */
export function Moving({ move, delay = 0, times = 1, slower = 1, style, ...rest }) {
  const chosen = MOVES[moveFor(move, usePrefersCalm())];
  const animation = chosen && {
    animationName: chosen.frames,
    animationDuration: chosen.ms * slower,
    animationTimingFunction: chosen.easing ?? "ease-out",
    animationFillMode: "both",
    animationDelay: delay,
    animationIterationCount: times,
  };
  return <Animated.View style={[style, animation]} {...rest} />;
}
