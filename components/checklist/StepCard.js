import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Burst, Moving } from "../celebrate";
import { SayButton, TickMark } from "../child";
import { ChunkyCard, Column, EmojiTile, Row, Words } from "../ui";

const MARK = 44;
const EDGE = space.md + 2;
const LONG_LABEL = 30;

// `beside` puts the words between the picture and the mark; otherwise they go below, at full width.
const SHAPES = {
  tall: { picture: 88, words: "step", beside: true },
  row: { picture: 64, words: "step", beside: true },
  snug: { picture: 56, words: "childLabel", beside: true },
  stacked: { picture: 64, words: "childLabel" },
  tile: { picture: 128, words: "title", longWords: "step", centred: true },
  poster: { picture: 200, words: "title", longWords: "step", centred: true },
};

/**
 * One step, all of it a checkbox. Its speaker and `timer` are laid over room kept for them, since a
 * control can't hold another. `turn` varies the burst from step to step.
 */
export function StepCard({ ref, step, turn, shape, isDone, isNext, isRedo, timer, onPress }) {
  const { t } = useTranslation("checklist");
  const styles = useStyles();
  const [ticks, setTicks] = useState(0);
  const { picture, words, longWords = "childLabel", beside, centred } = SHAPES[shape];
  const cheers = isDone && !isRedo && ticks > 0;

  function press() {
    if (!isDone || isRedo) setTicks(ticks + 1);
    onPress(step);
  }

  const label = (
    <Column gap="none" grow={beside} align={centred ? "center" : "flex-start"}>
      <Words variant={step.label.length > LONG_LABEL ? longWords : words} center={centred}>
        {step.label}
      </Words>
      {isRedo && (
        <Words variant="strong" tone="coin">
          {t("lookAgain")}
        </Words>
      )}
    </Column>
  );

  return (
    <View ref={ref} style={styles.fill}>
      <ChunkyCard
        role="checkbox"
        aria-checked={isDone}
        aria-current={isNext ? "step" : undefined}
        accessibilityHint={isRedo ? t("lookAgain") : undefined}
        label={step.label}
        variant={variantOf({ isDone, isNext, isRedo })}
        padding="md"
        onPress={press}
        style={[
          styles.fill,
          centred && { paddingTop: space.xl, paddingBottom: space.lg },
          isRedo && styles.redo,
        ]}
      >
        <Row justify={centred ? "center" : "space-between"} style={beside && styles.fill}>
          <Moving move={cheers && "wiggle"}>
            <EmojiTile emoji={step.icon} size={picture} tone={isDone ? "card" : "neutral"}>
              {isRedo && <EmojiTile round emoji="👀" size={picture * 0.5} style={styles.eyes} />}
            </EmojiTile>
          </Moving>
          {beside && label}
          <View style={centred ? styles.cornerMark : styles.mark}>
            {isDone ? (
              <Moving move={cheers && "pop"}>
                <TickMark size={MARK} />
              </Moving>
            ) : (
              <View style={[styles.ring, isNext && styles.nextRing]} />
            )}
            {cheers && <Burst turn={turn + ticks} />}
          </View>
        </Row>
        {!beside && label}
        {timer && <TimerRoom />}
      </ChunkyCard>
      <View style={[styles.controls, centred && styles.tileControls]}>
        <SayButton
          tone="plain"
          words={step.label}
          style={[styles.speaker, beside && styles.level, centred && styles.cornerSpeaker]}
        />
        {timer && (
          <View
            style={[
              styles.timer,
              centred && styles.centredTimer,
              beside && shape !== "snug" && { marginStart: picture + space.md },
            ]}
          >
            {timer}
          </View>
        )}
      </View>
    </View>
  );
}

function TimerRoom() {
  const { fontScale } = useLayout();
  return <View style={{ height: sizes.childTarget * Math.max(1, fontScale / 2) - space.xs }} />;
}

function variantOf({ isDone, isNext, isRedo }) {
  if (isRedo) return "waiting";
  if (isDone) return "done";
  return isNext ? "current" : "plain";
}

const useStyles = themedStyles((colors) => ({
  fill: { flexGrow: 1 },
  redo: { borderColor: colors.gold },
  eyes: { position: "absolute", top: -space.sm, end: -space.sm, backgroundColor: colors.gold },
  ring: {
    width: MARK,
    height: MARK,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.outline,
  },
  nextRing: { borderWidth: 4, borderColor: colors.accent, backgroundColor: colors.accentSoft },
  mark: { marginStart: space.xxxl },
  cornerMark: { position: "absolute", top: -space.sm, end: 0 },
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
  tileControls: { top: space.sm, start: space.sm, end: space.sm },
  speaker: { alignSelf: "flex-end", marginEnd: MARK, opacity: 0.6 },
  level: { marginVertical: "auto" },
  cornerSpeaker: { alignSelf: "flex-start" },
  timer: { alignSelf: "flex-start", maxWidth: "100%" },
  centredTimer: { alignSelf: "center" },
}));
