import BellRing from "lucide-react-native/icons/bell-ring";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space, typography } from "../../design";
import { timerIdOf } from "../../domain/stepTimers";
import { useStepTimer } from "../../hooks/checklist/useStepTimer";
import { formatCountdown, formatDuration } from "../../utils/format";
import { Moving } from "../celebrate";
import { Icon, Touchable, Words } from "../ui";
import { TimerRing } from "./TimerRing";

const ICONS = { idle: Play, running: Pause, paused: Play, ended: BellRing };

/** Starts and pauses a step's timer. It never ticks the step. */
export function TimerButton({ runId, step, withRing }) {
  const { t } = useTranslation("checklist");
  const styles = useStyles();
  const { phase, secondsLeft, share, press } = useStepTimer(
    timerIdOf(runId, step.id),
    step.seconds,
  );
  const time = phase === "idle" ? formatDuration(secondsLeft) : formatCountdown(secondsLeft);
  const hasEnded = phase === "ended";
  const icon = (
    <Moving move={hasEnded && "wiggle"} times={3}>
      <Icon icon={ICONS[phase]} size={withRing ? 18 : 26} strokeWidth={2.8} />
    </Moving>
  );

  return (
    <Touchable
      label={t(`timer.${phase}`, { label: step.label, time })}
      onPress={press}
      style={[styles.button, withRing && styles.ringed, hasEnded && styles.ended]}
    >
      {withRing ? (
        <TimerRing share={share} size={44} thickness={6} track="card">
          {icon}
        </TimerRing>
      ) : (
        icon
      )}
      <Words variant="step" style={styles.time}>
        {hasEnded ? t("timer.ding") : time}
      </Words>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    maxWidth: "100%",
    minHeight: sizes.childTarget,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  ringed: { paddingStart: 6 },
  ended: { backgroundColor: colors.primarySoft },
  // Digits differ in width, and the button must not twitch each second.
  time: { minWidth: typography.step.fontSize * 2.3 },
}));
