import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Icon, Touchable, Words } from "../ui";
import { Bars, scaleOf } from "./Bars";
import { Scrubber } from "./Scrubber";

const LINE_HEIGHT = 20;
const LABEL_WIDTH = 72;
// How many characters of small text fit across a chart on a phone.
const PHONE_CHARACTERS = 44;

/**
 * A column is { label, reading, up, down?, upCaption, downCaption?, isLocked? }: `up` rises from the
 * baseline, or is null when there is nothing to count, and `down` hangs under it. Touching a column
 * shows its `reading`; the last with a value starts chosen. Locked columns always come first.
 */
export function BarChart({ columns, summary, tones, height, max, startAt, onUnlock }) {
  const { t } = useTranslation("stats");
  const styles = useStyles();
  const { fontScale, isNarrow } = useLayout();
  const [touched, setTouched] = useState(null);
  const count = columns.length;
  const chosen = Math.min(
    count - 1,
    touched ??
      startAt ??
      Math.max(
        0,
        columns.findLastIndex(({ up }) => up !== null),
      ),
  );

  const room = (PHONE_CHARACTERS * (isNarrow ? 0.8 : 1)) / fontScale;
  const strideFor = (name) =>
    Math.ceil(
      (count * (1 + Math.max(...columns.map((column) => column[name]?.length ?? 0)))) / room,
    );
  const labelStride = strideFor("label");
  const hasCaptions = Math.max(strideFor("upCaption"), strideFor("downCaption")) === 1;

  const line = LINE_HEIGHT * fontScale;
  const scale = scaleOf(columns, { height, max, margin: line });
  const lockedCount = columns.filter(({ isLocked }) => isLocked).length;

  function words(index, top, text, look) {
    const width = LABEL_WIDTH * fontScale;
    const place = {
      top,
      width,
      marginStart: -width / 2,
      start: `${(100 * (index + 0.5)) / count}%`,
    };
    return (
      <View key={`${index} ${top}`} style={[styles.label, place]}>
        <Words variant="caption" {...look}>
          {text}
        </Words>
      </View>
    );
  }

  function labelsOf({ label, up, down, upCaption, downCaption }, index) {
    const isCaptioned = hasCaptions || index === chosen;
    const isLabelled = index % labelStride === Math.floor((labelStride - 1) / 2);
    return [
      isCaptioned &&
        upCaption &&
        words(index, scale.baseline - scale.lengthOf(up) - line, upCaption),
      isCaptioned &&
        down > 0 &&
        words(index, scale.baseline + scale.lengthOf(down) + space.xs, downCaption),
      isLabelled &&
        words(index, scale.bottom + space.xs, label, { tone: index === chosen ? "text" : "muted" }),
    ].filter(Boolean);
  }

  return (
    <View>
      <Scrubber
        count={count}
        value={chosen}
        onChange={setTouched}
        label={summary}
        reading={columns[chosen].reading}
        style={{ height: scale.bottom + line + space.xs }}
      >
        <Bars {...{ columns, scale, tones, chosen }} hasGuides={!hasCaptions && Boolean(max)} />
        {columns.flatMap(labelsOf)}
      </Scrubber>
      {lockedCount > 0 && (
        <Touchable
          label={t("locked.chart")}
          onPress={onUnlock}
          style={[
            styles.locked,
            { top: line, height: scale.bottom - line, width: `${(100 * lockedCount) / count}%` },
          ]}
        >
          <Icon icon={Lock} size={18} tone="muted" />
        </Touchable>
      )}
      <Words variant="note" tone="muted" center aria-hidden>
        {columns[chosen].reading}
      </Words>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  label: { position: "absolute", alignItems: "center" },
  locked: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sm,
    backgroundColor: colors.sunken,
  },
}));
