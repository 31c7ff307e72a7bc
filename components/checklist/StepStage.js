import SkipForward from "lucide-react-native/icons/skip-forward";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes } from "../../design";
import { timerIdOf } from "../../domain/stepTimers";
import { useStepTimer } from "../../hooks/checklist/useStepTimer";
import { useLayout } from "../../hooks/useLayout";
import { Wren } from "../art";
import { Burst, Moving } from "../celebrate";
import { LookAgainMark, TickMark } from "../child";
import { Emoji, RoundButton, Touchable } from "../ui";
import { TimerRing } from "./TimerRing";

/** The one huge picture, which is the step's checkbox, between "go back" and "skip". */
export function StepStage({ runId, place }) {
  const { t } = useTranslation("checklist");
  const styles = useStyles();
  const size = stageSize(useLayout());
  const { step, state, index, following, cheers } = place;

  return (
    <View style={[styles.stage, { width: size + 2 * sizes.childTarget }]}>
      {step ? (
        <Touchable
          role="checkbox"
          aria-checked={state !== "todo"}
          label={step.label}
          onPress={place.press}
          style={styles.round}
        >
          <StepDisc key={step.id} runId={runId} step={step} size={size} />
          {state === "done" && <TickMark size={size / 4} style={styles.badge} />}
          {state === "redo" && <LookAgainMark size={size / 4} style={styles.badge} />}
        </Touchable>
      ) : (
        <Disc size={size} track="primary">
          <Wren pose="cheering" size={size * 0.66} />
        </Disc>
      )}
      {cheers > 0 && <Burst key={cheers} turn={cheers} size={size * 1.3} />}
      <RoundButton
        size="child"
        tone="neutral"
        icon={Undo2}
        label={t("oneStep.previous")}
        disabled={index === 0}
        onPress={place.goBack}
        style={[styles.side, styles.back]}
      />
      <RoundButton
        size="child"
        tone="neutral"
        icon={SkipForward}
        label={t("oneStep.skip")}
        disabled={!following}
        onPress={place.moveOn}
        style={[styles.side, styles.skip]}
      />
    </View>
  );
}

function StepDisc({ runId, step, size }) {
  const { share, phase } = useStepTimer(timerIdOf(runId, step.id), step.seconds);
  return (
    <Disc
      size={size}
      share={step.seconds ? share : 0}
      track={phase === "ended" ? "chart" : "sunken"}
    >
      <Emoji emoji={step.icon} size={size * 0.58} />
    </Disc>
  );
}

function Disc({ size, share = 0, track, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.round, styles.disc]}>
      <TimerRing share={share} size={size} thickness={Math.round(size / 14)} track={track}>
        <Moving move="arrive">{children}</Moving>
      </TimerRing>
    </View>
  );
}

// As large as leaves room for the band, the words and the button. Even, so the ring's halves meet.
function stageSize({ width, height, isLandscape, isShort }) {
  const room = isLandscape
    ? Math.min(width / 2 - 160, height - (isShort ? 190 : 300))
    : Math.min(width - 110, height - 420);
  return 2 * Math.round(Math.max(160, Math.min(520, room)) / 2);
}

const useStyles = themedStyles((colors) => ({
  stage: { alignItems: "center", maxWidth: "100%" },
  round: { borderRadius: radius.pill },
  disc: { backgroundColor: colors.card },
  badge: { position: "absolute", top: 0, right: 0 },
  side: { position: "absolute", bottom: 0 },
  back: { left: 0 },
  skip: { right: 0 },
}));
