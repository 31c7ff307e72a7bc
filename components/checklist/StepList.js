import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import { motion } from "../../design";
import { nextStep } from "../../domain/steps";
import { useReadAloud } from "../../hooks/checklist/useReadAloud";
import { useReveal } from "../../hooks/checklist/useReveal";
import { useSteps } from "../../hooks/checklist/useSteps";
import { useLayout } from "../../hooks/useLayout";
import { ChildBody } from "../child";
import { Grid } from "../ui";
import { BigButton } from "./BigButton";
import { Preamble } from "./Preamble";
import { StepCard } from "./StepCard";
import { TimerButton } from "./TimerButton";

const WIDEST_TILE = 440;

export function StepList({ checklist }) {
  const { steps } = checklist.routine;
  const layout = useLayout();
  const { shape, ...grid } = arrange(steps.length, layout);
  const { reveal, scrollProps } = useReveal();
  return (
    <ChildBody scrollProps={scrollProps} footer={<HandIn checklist={checklist} />}>
      <Preamble checklist={checklist} />
      <Grid {...grid}>
        {steps.map((step, turn) => (
          <Step key={step.id} width={layout.width} {...{ checklist, step, turn, shape, reveal }} />
        ))}
      </Grid>
    </ChildBody>
  );
}

function Step({ checklist, step, width, reveal, ...look }) {
  const card = useRef(null);
  const state = useSteps(checklist, (stateOf) => stateOf(step));
  const isNext = useSteps(
    checklist,
    (stateOf) => nextStep(checklist.routine.steps, stateOf) === step,
  );
  // A run that was sent back opens at the parent's note, not at the step.
  const staysPut = useRef(isNext && state === "redo");

  useEffect(() => {
    if (!isNext || staysPut.current) return;
    // Any sooner, and the second half of a double tap would land on another step.
    const pause = setTimeout(() => reveal(card.current), motion.doubleTap);
    return () => clearTimeout(pause);
  }, [isNext, reveal, width]);

  return (
    <StepCard
      ref={card}
      step={step}
      isDone={state !== "todo"}
      isRedo={state === "redo"}
      isNext={isNext}
      timer={
        step.seconds > 0 &&
        state !== "done" && <TimerButton withRing runId={checklist.runId} step={step} />
      }
      onPress={checklist.pressStep}
      {...look}
    />
  );
}

function HandIn({ checklist }) {
  const { steps } = checklist.routine;
  const face = useSteps(checklist, (stateOf) => {
    const states = steps.map(stateOf);
    if (states.includes("todo")) return "asleep";
    return states.includes("redo") ? "ready" : "awake";
  });
  return (
    <>
      <Narrator checklist={checklist} />
      <BigButton face={face} onPress={checklist.submit} />
    </>
  );
}

function Narrator({ checklist }) {
  useReadAloud(
    checklist,
    useSteps(checklist, (stateOf) => nextStep(checklist.routine.steps, stateOf)),
  );
  return null;
}

function arrange(count, { isWide, isShort, isNarrow, isLandscape, isLargeText, fontScale }) {
  if (!isWide || isShort) {
    const rowShape = isNarrow ? "snug" : "row";
    const shape = isLargeText && !isWide ? "stacked" : rowShape;
    return { shape, minWidth: 340, maxColumns: Math.min(2, count), gap: "sm" };
  }
  const across = (isLandscape ? 3 : 2) + (count > 6 ? 1 : 0);
  const maxColumns = count === 4 ? 2 : Math.min(count, across);
  const style = [styles.tiles, { maxWidth: maxColumns * WIDEST_TILE * fontScale }];
  return { shape: "tile", minWidth: 180, maxColumns, gap: "lg", style };
}

const styles = StyleSheet.create({
  tiles: { alignSelf: "center", width: "100%", marginVertical: "auto" },
});
