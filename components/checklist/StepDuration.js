import { StyleSheet } from "react-native";

import { sizes } from "../../design";
import { formatDuration } from "../../utils/format";
import { Pill } from "../ui";

/** Holds a timer's place where it can't be started, and lets taps through to the step. */
export function StepDuration({ step, isDone }) {
  return (
    <Pill
      size="large"
      tone={isDone ? "veil" : "neutral"}
      emoji="⏱️"
      label={formatDuration(step.seconds)}
      style={styles.duration}
    />
  );
}

const styles = StyleSheet.create({
  duration: { minHeight: sizes.childTarget, pointerEvents: "none" },
});
