import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { useHasBecome } from "../../hooks/child/useHasBecome";
import { Burst, Moving } from "../celebrate";
import { LookAgainMark, TickMark } from "../child";
import { ChunkyCard, Column, EmojiTile, Row, Words } from "../ui";
import { StepControls, TimerRoom } from "./StepControls";
import { MARK, STEP_SHAPES } from "./stepShapes";

/** One step, all of it a checkbox. `turn` varies the burst from step to step. */
export function StepCard({ ref, step, turn, shape, isDone, isNext, isRedo, timer, onPress }) {
  const { t } = useTranslation("checklist");
  const styles = useStyles();
  const cheers = useHasBecome(isDone && !isRedo);
  const { picture, words, longWords = "childLabel", beside, centred } = STEP_SHAPES[shape];

  const label = (
    <Column gap="none" grow={beside} align={centred ? "center" : "flex-start"}>
      <Words variant={isLong(step.label) ? longWords : words} center={centred}>
        {step.label}
      </Words>
      {isRedo && (
        <Words variant="strong" tone="coin">
          {t("lookAgain")}
        </Words>
      )}
    </Column>
  );

  const mark = (
    <View style={centred ? styles.cornerMark : styles.mark}>
      {isDone ? (
        <Moving move={cheers && "pop"}>
          <TickMark size={MARK} />
        </Moving>
      ) : (
        <View style={[styles.ring, isNext && styles.nextRing]} />
      )}
      {cheers && <Burst turn={turn} />}
    </View>
  );

  return (
    <View ref={ref} collapsable={false} style={styles.fill}>
      <ChunkyCard
        role="checkbox"
        aria-checked={isDone}
        aria-current={isNext ? "step" : undefined}
        accessibilityHint={isRedo ? t("lookAgain") : undefined}
        label={step.label}
        variant={variantOf({ isDone, isNext, isRedo })}
        padding="md"
        onPress={() => onPress(step)}
        style={[styles.fill, centred && styles.tile, isRedo && styles.redo]}
      >
        <Row justify={centred ? "center" : "space-between"} style={beside && styles.fill}>
          <Moving move={cheers && "wiggle"}>
            <EmojiTile emoji={step.icon} size={picture} tone={isDone ? "card" : "neutral"}>
              {isRedo && <LookAgainMark size={picture * 0.45} style={styles.eyes} />}
            </EmojiTile>
          </Moving>
          {beside && label}
          {!centred && mark}
        </Row>
        {centred && mark}
        {!beside && label}
        {timer && <TimerRoom />}
      </ChunkyCard>
      <StepControls label={step.label} shape={shape} timer={timer} />
    </View>
  );
}

// One long word counts too: at full size it would break in the middle.
function isLong(label) {
  return label.length > 30 || /\S{12}/.test(label);
}

function variantOf({ isDone, isNext, isRedo }) {
  if (isRedo) return "waiting";
  if (isDone) return "done";
  return isNext ? "current" : "plain";
}

const useStyles = themedStyles((colors) => ({
  fill: { flexGrow: 1 },
  tile: { justifyContent: "center", paddingTop: space.xl, paddingBottom: space.lg },
  redo: { borderColor: colors.gold },
  eyes: { position: "absolute", top: -space.sm, end: -space.sm },
  ring: {
    width: MARK,
    height: MARK,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.outline,
  },
  nextRing: { borderWidth: 4, borderColor: colors.accent, backgroundColor: colors.accentSoft },
  mark: { marginStart: space.xxxl },
  cornerMark: { position: "absolute", top: space.md, end: space.md },
}));
