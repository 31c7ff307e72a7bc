import Svg, { Circle, Path, Polygon, Text } from "react-native-svg";

import { useTheme } from "../../context/ThemeContext";
import { fonts } from "../../design";
import { medals, medalShine } from "../../design/medals";

const RIBBONS = "M36 78l-13 28 13-3 7 11 11-28zM64 78l13 28-13-3-7 11-11-28z";
const SHINE = "M27.5 42a24 24 0 0 1 13-14";

// A longer streak has a finer edge, so the four differ by more than colour.
const POINTS = { 3: 10, 7: 12, 14: 15, 30: 20 };

/** A trophy's badge: in its metal with the child's ribbon once earned, and pale until then. */
export function Rosette({ threshold, isEarned, size }) {
  const { colors } = useTheme();
  const pale = { rim: colors.hairline, face: colors.sunken, ink: colors.muted };
  const { rim, face, ink } = isEarned ? medals[threshold] : pale;
  return (
    <Svg aria-hidden width={size} height={size * 1.16} viewBox="0 0 100 116">
      <Path d={RIBBONS} fill={isEarned ? colors.accent : colors.hairline} />
      <Polygon
        points={edgeOf(POINTS[threshold])}
        fill={rim}
        stroke={rim}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Circle cx={50} cy={50} r={30} fill={face} />
      {isEarned && (
        <Path
          d={SHINE}
          fill="none"
          stroke={medalShine}
          strokeWidth={3}
          strokeLinecap="round"
          opacity={0.8}
        />
      )}
      <Text x={50} y={61} textAnchor="middle" fontFamily={fonts.display} fontSize={32} fill={ink}>
        {threshold}
      </Text>
    </Svg>
  );
}

function edgeOf(points) {
  return Array.from({ length: 2 * points }, (_, corner) => {
    const reach = corner % 2 ? 38 : 45;
    const angle = (Math.PI * corner) / points;
    return `${50 + reach * Math.sin(angle)},${50 - reach * Math.cos(angle)}`;
  }).join(" ");
}
