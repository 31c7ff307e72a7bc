import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "../../context/ThemeContext";
import { useLayout } from "../../hooks/useLayout";
import { Touchable, Words } from "../ui";

const CELL = 10;
const LABEL_HEIGHT = 20;

// Each shape is drawn from its cell's corner. The thick round-joined stroke rounds a square.
const SQUARE = "m2.8 2.8h4.4v4.4h-4.4z";
const SHAPES = {
  complete: { path: SQUARE, tone: "primary", weight: 4 },
  some: { path: SQUARE, tone: "chart", weight: 2.6 },
  waiting: { path: "m5 1.6l3.4 3.4-3.4 3.4-3.4-3.4z", tone: "gold", weight: 1.4 },
  open: {
    path: "m1.6 5a3.4 3.4 0 1 0 6.8 0a3.4 3.4 0 1 0-6.8 0",
    tone: "primary",
    weight: 1.4,
    isHollow: true,
  },
  missed: { path: "m1.6 1.6h6.8v6.8h-6.8z", tone: "outline", weight: 0.8, isHollow: true },
  off: { path: "m3.2 5h3.6", tone: "outline", weight: 1.1 },
  locked: { path: "m2 8l6-6", tone: "outline", weight: 0.8 },
  blank: { path: SQUARE, tone: "sunken", weight: 4 },
};

/**
 * calendarOf's `weeks` as columns, in one path a mark however many days there are. `months` are
 * { from, label, spoken, disabled, onPress }, and each is a button over its own weeks.
 */
export function HeatMap({ weeks, months }) {
  const { fontScale } = useLayout();
  const paths = {};
  weeks.forEach((cells, column) =>
    cells.forEach((cell, row) => {
      if (!cell) return;
      paths[cell.mark] ??= "";
      paths[cell.mark] += `M${column * CELL} ${row * CELL}${SHAPES[cell.mark].path}`;
    }),
  );
  const starts = months.map(({ from }) =>
    weeks.findIndex((cells) => cells.some((cell) => cell?.date === from)),
  );

  return (
    <View style={{ paddingTop: LABEL_HEIGHT * fontScale }}>
      <View aria-hidden style={{ aspectRatio: weeks.length / 7 }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${weeks.length * CELL} ${7 * CELL}`}>
          {Object.entries(paths).map(([mark, path]) => (
            <Shape key={mark} mark={mark} path={path} />
          ))}
        </Svg>
      </View>
      <View style={styles.months}>
        {months.map(({ from, label, spoken, disabled, onPress }, index) => (
          <Touchable
            key={from}
            label={spoken}
            disabled={disabled}
            onPress={onPress}
            style={{ flex: (starts[index + 1] ?? weeks.length) - starts[index] }}
          >
            <Words variant="note" tone="muted">
              {label}
            </Words>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

export function HeatSwatch({ mark }) {
  return (
    <Svg width={14} height={14} viewBox={`0 0 ${CELL} ${CELL}`}>
      <Shape mark={mark} path={`M0 0${SHAPES[mark].path}`} />
    </Svg>
  );
}

function Shape({ mark, path }) {
  const { colors } = useTheme();
  const { tone, weight, isHollow } = SHAPES[mark];
  return (
    <Path
      d={path}
      fill={isHollow ? "none" : colors[tone]}
      stroke={colors[tone]}
      strokeWidth={weight}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({
  months: { position: "absolute", inset: 0, flexDirection: "row" },
});
