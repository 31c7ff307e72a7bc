import Lock from "lucide-react-native/icons/lock";
import { memo } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { themedStyles, useTheme } from "../../context/ThemeContext";
import { radius, space, squareOf } from "../../design";
import { dayNumberOf } from "../../domain/days";
import { Column, Icon, Words } from "../ui";

const INKS = {
  complete: "onPrimary",
  waiting: "coin",
  off: "muted",
  blank: "muted",
  locked: "muted",
};
const SMALL = 20;
const UNDER_NUMBER = { paddingBottom: space.md };

/** A day's state as a shape, which tells it without colour. `share` fills the ring of a part-done day. */
export const DayMark = memo(function DayMark({ mark, share = 0.65, size, label }) {
  const styles = useStyles();
  const hasRing = (mark === "some" || mark === "open") && share > 0;
  const ink = INKS[mark] ?? "text";
  return (
    <View
      aria-hidden
      style={[styles.mark, styles[mark], size < SMALL && styles[`${mark}Small`], squareOf(size)]}
    >
      {hasRing && <Ring size={size} share={share} hasTrack={mark === "some"} />}
      {label && (
        <Words variant={ink === "muted" ? "note" : "label"} tone={ink} style={styles.label}>
          {label}
        </Words>
      )}
      {mark === "off" && <View style={[styles.dash, label && styles.underLabel]} />}
      {mark === "open" && <View style={[styles.dot, label && styles.underLabel]} />}
      {mark === "locked" && <Icon icon={Lock} size={11} tone="muted" strokeWidth={2.6} />}
    </View>
  );
});

/** A mark with its day's number inside, or above it when large text would not fit. */
export function DatedMark({ cell: { date, mark, share }, size, isLargeText }) {
  const number = dayNumberOf(date);
  if (!isLargeText) return <DayMark {...{ mark, share, size }} label={number} />;
  return (
    <Column aria-hidden gap="none" align="center" style={UNDER_NUMBER}>
      <Words variant="note">{number}</Words>
      <DayMark mark={mark} share={share} size={size * 0.7} />
    </Column>
  );
}

function Ring({ size, share, hasTrack }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const strokeWidth = size < SMALL ? 2.5 : 4;
  const middle = size / 2;
  const circle = { cx: middle, cy: middle, r: middle - strokeWidth / 2, strokeWidth, fill: "none" };
  const length = 2 * Math.PI * circle.r;
  return (
    <Svg width={size} height={size} style={styles.ring}>
      {hasTrack && <Circle {...circle} stroke={colors.hairline} />}
      <Circle
        {...circle}
        stroke={colors.primary}
        strokeDasharray={`${share * length} ${(1 - share) * length}`}
        // A circle starts at three o'clock.
        strokeDashoffset={length / 4}
      />
    </Svg>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  complete: { backgroundColor: colors.primary },
  waiting: {
    backgroundColor: colors.coinSoft,
    borderColor: colors.coin,
    borderStyle: "dashed",
    borderWidth: 2,
  },
  waitingSmall: { borderWidth: 1.5 },
  missed: { borderColor: colors.outline, borderWidth: 1 },
  open: { backgroundColor: colors.primarySoft },
  locked: { backgroundColor: colors.sunken, borderRadius: radius.sm },
  lockedSmall: { borderRadius: space.xs },
  ring: { position: "absolute" },
  label: { flexShrink: 0, position: "relative" },
  dash: { width: 9, height: 2, borderRadius: 1, backgroundColor: colors.outline },
  dot: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.primary },
  underLabel: { position: "absolute", bottom: 6 },
}));
