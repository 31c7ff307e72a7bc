import Svg, { Line, Rect } from "react-native-svg";

import { useTheme } from "../../context/ThemeContext";
import { radius } from "../../design";

const MANY = 14;

export function Bars({ columns, scale, tones, chosen, hasGuides }) {
  const { colors } = useTheme();
  const { top, baseline, bottom, lengthOf } = scale;
  const slot = 100 / columns.length;
  const width = Math.min(slot * (columns.length > MANY ? 0.72 : 0.6), 14);
  const corner = Math.min(radius.sm, width * 0.9);

  function bar(index, y, length, tone) {
    const x = `${index * slot + (slot - width) / 2}%`;
    return (
      <Rect
        key={`${index} ${y < baseline}`}
        x={x}
        y={y}
        width={`${width}%`}
        height={length}
        rx={Math.min(corner, length / 2)}
        fill={colors[tone]}
      />
    );
  }

  function barsOf({ up, down, isLocked }, index) {
    if (isLocked) return [];
    const tone = index === chosen ? tones.chosen : tones.up;
    const rising = bar(index, baseline - lengthOf(up), lengthOf(up), up === null ? "sunken" : tone);
    return down > 0 ? [rising, bar(index, baseline + 2, lengthOf(down), tones.down)] : [rising];
  }

  return (
    <Svg width="100%" height={bottom}>
      {hasGuides &&
        [top, (top + baseline) / 2].map((y) => (
          <Line
            key={y}
            x1="0"
            x2="100%"
            y1={y}
            y2={y}
            stroke={colors.hairline}
            strokeDasharray="3 4"
          />
        ))}
      {columns.flatMap(barsOf)}
    </Svg>
  );
}
