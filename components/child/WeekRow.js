import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius } from "../../design";
import { weekdayOf } from "../../domain/days";
import { useLayout } from "../../hooks/useLayout";
import { formatWeekday } from "../../utils/format";
import { Column, Row, Words } from "../ui";

/**
 * Seven days, each as `pictureOf(day, size)` and spoken as `describe(day, weekdayName)`. A day with
 * no picture is only a quiet dot: nothing here scolds.
 */
export function WeekRow({ week, pictureOf, describe }) {
  const styles = useStyles();
  const size = useLayout().isNarrow ? 32 : 38;
  return (
    <Row gap="none" justify="space-between" style={styles.week}>
      {week.map((day) => (
        <Column
          key={day.date}
          accessible
          role="img"
          aria-label={describe(day, formatWeekday(weekdayOf(day.date), "long"))}
          gap="xs"
          align="center"
        >
          {pictureOf(day, size) ?? <View style={[styles.dot, { width: size, height: size }]} />}
          <Words variant="label" tone="muted">
            {formatWeekday(weekdayOf(day.date), "narrow")}
          </Words>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  week: { flexGrow: 1 },
  dot: { borderRadius: radius.pill, backgroundColor: colors.sunken },
}));
