import { useDeferredValue } from "react";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { weekdaysFrom } from "../../domain/days";
import { useLayout } from "../../hooks/useLayout";
import { formatWeekday } from "../../utils/format";
import { describeCell } from "../../utils/statsWords";
import { Touchable, Words } from "../ui";
import { DatedMark } from "./DayMark";

/** `weeks` are calendarOf's. The row that holds the day `framed` is picked out. */
export function MonthGrid({ view, weeks, framed, onPick }) {
  const styles = useStyles();
  const { isNarrow, isLargeText } = useLayout();
  const month = weeks[0].find(Boolean).date;
  // The days' buttons cannot be seen, so they are laid over a month once it is painted.
  const isPainted = useDeferredValue(month, null) === month;

  function renderCell(cell, place) {
    return (
      <View key={place} style={styles.cell}>
        {cell && <DatedMark cell={cell} size={isNarrow ? 35 : 38} isLargeText={isLargeText} />}
        {cell && cell.mark !== "blank" && isPainted && (
          <Touchable
            label={describeCell(cell, view.today).spoken}
            onPress={() => onPick(cell)}
            style={styles.button}
            pressedStyle={styles.veil}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdaysFrom(view.weekStartsOn).map((weekday) => (
          <Words key={weekday} variant="caption" tone="muted" center grow style={styles.weekday}>
            {formatWeekday(weekday, "narrow")}
          </Words>
        ))}
      </View>
      {weeks.map((cells, row) => (
        <View
          key={row}
          style={[
            styles.week,
            framed && cells.some((cell) => cell?.date === framed) && styles.framed,
          ]}
        >
          {cells.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexGrow: 1, justifyContent: "space-between", marginHorizontal: -space.sm },
  week: { flexDirection: "row", borderRadius: radius.md },
  framed: { boxShadow: `0 0 0 2px ${colors.chart}` },
  weekday: { marginBottom: space.xs },
  cell: { flex: 1, alignItems: "center", justifyContent: "center", minHeight: sizes.target },
  button: { position: "absolute", inset: 0 },
  veil: { backgroundColor: colors.card, opacity: 0.4 },
}));
