import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius } from "../../design";
import { weekdayOf } from "../../domain/days";
import { useLayout } from "../../hooks/useLayout";
import { formatWeekday } from "../../utils/format";
import { TickMark } from "../child";
import { Column, EmojiTile, Row, Words } from "../ui";

/** The last seven days. One that was missed is only a quiet dot: nothing here scolds. */
export function WeekDots({ week }) {
  const { t } = useTranslation("trophies");
  const styles = useStyles();
  const size = useLayout().isNarrow ? 32 : 38;
  return (
    <Row gap="none" justify="space-between" style={styles.week}>
      {week.map(({ date, state, isDayOff }) => {
        const kind = state === "off" && isDayOff ? "dayOff" : state;
        const day = formatWeekday(weekdayOf(date), "long");
        return (
          <Column
            key={date}
            accessible
            role="img"
            aria-label={t(`week.${kind}`, { day })}
            gap="xs"
            align="center"
          >
            <Dot kind={kind} size={size} />
            <Words variant="label" tone="muted">
              {formatWeekday(weekdayOf(date), "narrow")}
            </Words>
          </Column>
        );
      })}
    </Row>
  );
}

function Dot({ kind, size }) {
  const styles = useStyles();
  if (kind === "complete") return <TickMark size={size} />;
  if (kind === "waiting") return <EmojiTile round emoji="⏳" size={size} tone="coin" />;
  if (kind === "dayOff") return <EmojiTile round emoji="🏖️" size={size} />;
  if (kind === "off") return <EmojiTile round emoji="💤" size={size} />;
  return <View style={[styles[kind], { width: size, height: size }]} />;
}

const useStyles = themedStyles((colors) => ({
  week: { flexGrow: 1 },
  open: {
    borderRadius: radius.pill,
    borderWidth: 3,
    borderStyle: "dashed",
    borderColor: colors.accent,
  },
  missed: { borderRadius: radius.pill, backgroundColor: colors.sunken },
}));
