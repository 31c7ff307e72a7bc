import { startTransition, useState } from "react";

import { nextStep } from "../../domain/steps";
import { useSteps } from "./useSteps";

/** Which step is on stage: the next that wants doing, unless the child has gone back to one. */
export function useOneStep(checklist) {
  const { steps } = checklist.routine;
  const [{ from, isHeld }, setPlace] = useState({ from: 0, isHeld: false });
  const [cheers, setCheers] = useState(0);

  const step = useSteps(
    checklist,
    (stateOf) => (isHeld && steps[from]) || nextStep(steps, stateOf, from),
  );
  const index = step ? steps.indexOf(step) : steps.length;
  const state = useSteps(checklist, (stateOf) => step && stateOf(step));
  const after = useSteps(checklist, (stateOf) => nextStep(steps, stateOf, index + 1));

  function press() {
    checklist.pressStep(step);
    // Or the step would be drawn once more before its tick arrives.
    startTransition(() => {
      setPlace({ from: index, isHeld: state === "done" });
      if (state !== "done") setCheers(cheers + 1);
    });
  }

  return {
    step,
    index,
    state,
    cheers,
    following: after === step ? undefined : after,
    press,
    moveOn: () => setPlace({ from: index + 1, isHeld: false }),
    goBack: () => setPlace({ from: index - 1, isHeld: true }),
  };
}
