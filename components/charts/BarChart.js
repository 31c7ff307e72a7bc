import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Icon, Touchable, Words } from "../ui";
import { BarLabels } from "./BarLabels";
import { fitLabels, scaleOf } from "./barLayout";
import { Bars } from "./Bars";
import { Scrubber } from "./Scrubber";

const LINE_HEIGHT = 20;

/**
 * A column is { label, read, up, down?, upCaption, downCaption?, isLocked? }: `up` rises from the
 * baseline, or is null when there is nothing to count, and `down` hangs under it. Touching a column
 * shows what `read()` says; the last with a value starts chosen. Locked columns always come first.
 */
export function BarChart({ columns, summary, tones, height, max, startAt, onUnlock }) {
  const { t } = useTranslation("stats");
  const styles = useStyles();
  const layout = useLayout();
  const { fontScale } = layout;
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

  const reading = columns[chosen].read();

  const fit = fitLabels(columns, layout);
  const line = LINE_HEIGHT * fontScale;
  const scale = scaleOf(columns, { height, max, margin: line });
  const lockedCount = columns.filter(({ isLocked }) => isLocked).length;

  return (
    <View>
      <Scrubber
        count={count}
        value={chosen}
        onChange={setTouched}
        label={summary}
        reading={reading}
        style={{ height: scale.bottom + line + space.xs }}
      >
        <Bars {...{ columns, scale, tones, chosen }} hasGuides={!fit.hasCaptions && Boolean(max)} />
        <BarLabels {...{ columns, scale, chosen, fontScale }} {...fit} />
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
        {reading}
      </Words>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  locked: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sm,
    backgroundColor: colors.sunken,
  },
}));
