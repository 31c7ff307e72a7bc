import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useOneStep } from "../../hooks/checklist/useOneStep";
import { useReadAloud } from "../../hooks/checklist/useReadAloud";
import { useLayout } from "../../hooks/useLayout";
import { announce } from "../../services/announce";
import { ChildBody, SayButton, Scene } from "../child";
import { Emoji, Row, Words } from "../ui";
import { BigButton } from "./BigButton";
import { Preamble } from "./Preamble";
import { StepStage } from "./StepStage";
import { TimerButton } from "./TimerButton";

const LONG_LABEL = 24;

export function OneStep({ checklist }) {
  const { t } = useTranslation("checklist");
  const place = useOneStep(checklist);
  const { step, state, index } = place;
  const total = checklist.routine.steps.length;
  const position = step
    ? t("oneStep.position", { number: index + 1, total, label: step.label })
    : t("allTicked");

  useReadAloud(checklist, step);
  useEffect(() => announce(position), [position]);

  function mainAction() {
    if (!step) return { face: "awake", onPress: checklist.submit };
    if (state === "done") return { face: "next", onPress: place.moveOn };
    return { face: "didIt", onPress: place.press };
  }

  return (
    <ChildBody footer={<BigButton {...mainAction()} />}>
      <Preamble checklist={checklist} />
      <Scene picture={<StepStage runId={checklist.runId} place={place} />}>
        <Caption runId={checklist.runId} step={step} following={place.following} />
      </Scene>
    </ChildBody>
  );
}

function Caption({ runId, step, following }) {
  const { t } = useTranslation("checklist");
  const { isRoomy, isNarrow, isLargeText } = useLayout();
  const label = step?.label ?? t("allTicked");
  const isSnug = isLargeText || isNarrow || (!isRoomy && label.length > LONG_LABEL);
  return (
    <>
      <Words variant={isSnug ? "step" : "display"} heading={2} center>
        {label}
      </Words>
      {step && (
        <Row wrap justify="center">
          <SayButton tone="neutral" words={label} />
          {step.seconds > 0 && <TimerButton key={step.id} runId={runId} step={step} />}
        </Row>
      )}
      <Row wrap gap="sm" justify="center" style={styles.following}>
        {following && (
          <>
            <Words variant="strong" tone="muted">
              {t("next")}
            </Words>
            <Emoji emoji={following.icon} size={32} />
            <Words variant="strong" tone="muted" center>
              {following.label}
            </Words>
          </>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  following: { minHeight: 32 },
});
