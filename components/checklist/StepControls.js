import { memo, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { SayButton } from "../child";
import { EDGE, MARK, STEP_SHAPES } from "./stepShapes";

/** A step's speaker and `timer`. A checkbox can't hold buttons, so they lie over room kept for them. */
export const StepControls = memo(function StepControls({ label, shape, timer }) {
  // The steps themselves paint first.
  const isShown = useDeferredValue(true, false);
  if (!isShown) return null;

  const { picture, beside, centred, timerUnderWords } = STEP_SHAPES[shape];
  const indent = timerUnderWords && { marginStart: picture + space.md };
  return (
    <View style={[styles.controls, centred && styles.onTile]}>
      <SayButton
        tone="plain"
        words={label}
        style={[
          styles.speaker,
          beside && styles.level,
          centred && styles.inCorner,
          shape === "stacked" && styles.byPicture,
        ]}
      />
      {timer && <View style={[styles.timer, centred && styles.centred, indent]}>{timer}</View>}
    </View>
  );
});

export function TimerRoom() {
  const { fontScale } = useLayout();
  return <View style={{ height: sizes.childTarget * Math.max(1, fontScale / 2) - space.xs }} />;
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    top: EDGE,
    start: EDGE,
    end: EDGE,
    bottom: EDGE + sizes.lip,
    justifyContent: "space-between",
    gap: space.sm,
    pointerEvents: "box-none",
  },
  onTile: { top: space.sm, start: space.sm, end: space.sm },
  speaker: { alignSelf: "flex-end", marginEnd: MARK, opacity: 0.6 },
  level: { marginVertical: "auto" },
  byPicture: { marginTop: (STEP_SHAPES.stacked.picture - sizes.childTarget) / 2 },
  inCorner: { alignSelf: "flex-start" },
  timer: { alignSelf: "flex-start", maxWidth: "100%", pointerEvents: "box-none" },
  centred: { alignSelf: "center" },
});
