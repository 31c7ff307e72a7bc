import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { cardboard } from "../../design/jigsaw";

/** The seams of a cut over a square of `size`. With no `color` they show on any photo. */
export const CutLines = memo(function CutLines({ cut, size, color }) {
  const point = cut.size / size;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${cut.size} ${cut.size}`}
      style={styles.lines}
    >
      {!color && (
        <Path d={cut.seams} fill="none" stroke={cardboard.shade} strokeWidth={3 * point} />
      )}
      <Path
        d={cut.seams}
        fill="none"
        stroke={color ?? cardboard.paper}
        strokeWidth={1.25 * point}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ lines: { position: "absolute", pointerEvents: "none" } });
