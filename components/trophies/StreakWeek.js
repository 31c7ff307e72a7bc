import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius } from "../../design";
import { TickMark, WeekRow } from "../child";
import { EmojiTile } from "../ui";

const SIGNS = {
  waiting: { emoji: "⏳", tone: "coin" },
  dayOff: { emoji: "🏖️" },
  off: { emoji: "💤" },
};

export function StreakWeek({ week }) {
  const { t } = useTranslation("trophies");
  const styles = useStyles();

  function pictureOf(day, size) {
    const kind = kindOf(day);
    if (kind === "complete") return <TickMark size={size} />;
    if (kind === "open") return <View style={[styles.open, { width: size, height: size }]} />;
    return SIGNS[kind] && <EmojiTile round size={size} {...SIGNS[kind]} />;
  }

  return (
    <WeekRow
      week={week}
      pictureOf={pictureOf}
      describe={(day, name) => t(`week.${kindOf(day)}`, { day: name })}
    />
  );
}

function kindOf({ state, isDayOff }) {
  return state === "off" && isDayOff ? "dayOff" : state;
}

const useStyles = themedStyles((colors) => ({
  open: {
    borderRadius: radius.pill,
    borderWidth: 3,
    borderStyle: "dashed",
    borderColor: colors.accent,
  },
}));
