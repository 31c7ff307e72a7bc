import { useEffect, useRef } from "react";

import { motion } from "../../design";
import { nextStep } from "../../domain/steps";
import { useReadAloud } from "../../hooks/checklist/useReadAloud";
import { useReveal } from "../../hooks/checklist/useReveal";
import { useSteps } from "../../hooks/checklist/useSteps";
import { useHasBecome } from "../../hooks/child/useHasBecome";
import { useLayout } from "../../hooks/useLayout";
import { ChildBody } from "../child";
import { Grid } from "../ui";
import { arrangeSteps } from "./arrangeSteps";
import { BigButton } from "./BigButton";
import { Preamble } from "./Preamble";
import { StepCard } from "./StepCard";
import { StepDuration } from "./StepDuration";
import { TimerButton } from "./TimerButton";

export function StepList({ checklist }) {
  const { steps } = checklist.routine;
  const layout = useLayout();
  const { shape, ...grid } = arrangeSteps(steps.length, layout);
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
  const isJustDone = useHasBecome(state === "done");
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

  function timer() {
    if (state !== "done") return <TimerButton withRing runId={checklist.runId} step={step} />;
    // If the card shrank on its tick, the next step would slide under the finger.
    return isJustDone && <StepDuration isDone step={step} />;
  }

  return (
    <StepCard
      ref={card}
      step={step}
      isDone={state !== "todo"}
      isRedo={state === "redo"}
      isNext={isNext}
      timer={step.seconds > 0 && timer()}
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
