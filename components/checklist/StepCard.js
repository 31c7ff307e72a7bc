import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { Burst, Moving } from "../celebrate";
import { SayButton, TickMark } from "../child";
import { ChunkyCard, Column, EmojiTile, Pill, Row, Words } from "../ui";

const MARK = 44;
const PICTURE = { row: 64, stacked: 64, tile: 120 };
const EDGE = space.md + 2;

/**
 * One step, all of it a checkbox. Its speaker and `timer` are laid over room kept for them, since a
 * control can't hold another. `shape` is "row", "stacked" (the words below, at full width) or "tile".
 */
export function StepCard({ ref, step, turn, shape, isDone, isNext, isRedo, timer, onPress }) {
  const { t } = useTranslation("checklist");
  const styles = useStyles();
  const [presses, setPresses] = useState(0);
  const isSettled = isDone && !isRedo;
  const cheers = isSettled && presses > 0;

  function press() {
    setPresses(presses + 1);
    onPress(step);
  }

  const picture = (
    <Moving move={cheers && "wiggle"}>
      <EmojiTile emoji={step.icon} size={PICTURE[shape]} tone={isDone ? "card" : "neutral"} />
    </Moving>
  );
  const words = (
    <Column gap="xs" grow={shape === "row"} align={shape === "tile" ? "center" : "flex-start"}>
      <Words variant={shape === "stacked" ? "childLabel" : "step"} center={shape === "tile"}>
        {step.label}
      </Words>
      {isRedo && <Pill emoji="👀" tone="card" label={t("lookAgain")} />}
    </Column>
  );
  const mark = (
    <View style={styles[`${shape}Mark`]}>
      {isDone ? (
        <Moving move={cheers && "pop"}>
          <TickMark size={MARK} />
        </Moving>
      ) : (
        <View style={[styles.ring, isNext && styles.nextRing]} />
      )}
      {cheers && <Burst turn={turn + presses} />}
    </View>
  );

  return (
    <View ref={ref} style={styles.step}>
      <ChunkyCard
        role="checkbox"
        aria-checked={isDone}
        aria-current={isNext ? "step" : undefined}
        accessibilityHint={isRedo ? t("lookAgain") : undefined}
        label={step.label}
        variant={variantOf({ isDone, isNext, isRedo })}
        padding="md"
        onPress={press}
        style={[styles.step, styles[shape], isRedo && styles.redo]}
      >
        {shape === "tile" ? (
          <>
            {picture}
            {words}
            {mark}
          </>
        ) : (
          <Row justify="space-between">
            {picture}
            {shape === "row" && words}
            {mark}
          </Row>
        )}
        {shape === "stacked" && words}
        {timer && <View style={styles.timerRoom} />}
      </ChunkyCard>
      <SayButton
        tone="plain"
        words={step.label}
        style={[
          styles.speaker,
          styles[`${shape}Speaker`],
          shape === "row" && timer && styles.aboveTimer,
        ]}
      />
      {timer && <View style={styles.timer}>{timer}</View>}
    </View>
  );
}

function variantOf({ isDone, isNext, isRedo }) {
  if (isRedo) return "waiting";
  if (isDone) return "done";
  return isNext ? "current" : "plain";
}

const useStyles = themedStyles((colors) => ({
  step: { flexGrow: 1 },
  row: { justifyContent: "center" },
  tile: { alignItems: "center", paddingTop: space.huge + space.md, paddingBottom: space.lg },
  redo: { borderColor: colors.gold },
  ring: {
    width: MARK,
    height: MARK,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.outline,
  },
  nextRing: { borderWidth: 4, borderColor: colors.accent, backgroundColor: colors.accentSoft },
  rowMark: { marginStart: space.xxxl },
  tileMark: { position: "absolute", top: space.md, end: space.md },
  speaker: { position: "absolute", opacity: 0.7 },
  rowSpeaker: { top: "50%", end: EDGE + MARK, marginTop: -(sizes.childTarget + sizes.lip) / 2 },
  aboveTimer: { marginTop: -sizes.childTarget - space.sm },
  stackedSpeaker: { top: EDGE + space.xs, end: EDGE + MARK + space.sm },
  tileSpeaker: { top: space.sm, start: space.sm },
  timerRoom: { height: sizes.childTarget },
  timer: {
    position: "absolute",
    start: EDGE,
    end: EDGE,
    bottom: EDGE + sizes.lip,
    pointerEvents: "box-none",
  },
}));
