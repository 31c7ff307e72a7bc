import { LIMITS } from "../../domain/limits";
import { stepsLeft } from "../../domain/runs";
import { secondLookOf, stateOfStep } from "../../domain/steps";
import { timerIdOf, withoutTimer } from "../../domain/stepTimers";

const LOOKS_KEPT = 2 * LIMITS.steps;

/** These read the run at the moment of the tap, so no step needs a new handler when another is ticked. */
export function checklistActions({ key, runId, routineRevision, routine, family, send, play }) {
  const { store, remembered } = family;
  const currentRun = () => store.getState().tables.runs.get(runId);

  function pressStep(step) {
    const run = currentRun();
    const { secondLooks = [], stepTimers = {} } = remembered.getState();
    const state = stateOfStep(step, run, secondLooks);
    if (state === "done") return untick(step, run);
    if (state === "todo") send("run.tick", { ...key, stepId: step.id, routineRevision });

    if (run?.redoStepIds.includes(step.id)) {
      const looks = [...secondLooks, secondLookOf(run, step.id)];
      remembered.save({ secondLooks: looks.slice(-LOOKS_KEPT) });
    }
    const timerId = timerIdOf(runId, step.id);
    if (stepTimers[timerId]) remembered.save({ stepTimers: withoutTimer(stepTimers, timerId) });

    const othersLeft = stepsLeft(routine, run).filter(({ id }) => id !== step.id).length;
    play("tick", { rise: 1 - othersLeft / Math.max(1, routine.steps.length - 1) });
  }

  function untick(step, run) {
    const tickIds = run.ticks.filter((tick) => tick.stepId === step.id).map((tick) => tick.id);
    send("run.untick", { ...key, tickIds });
    play("snap");
  }

  function submit() {
    const { coinValue, round } = currentRun();
    send("run.submit", {
      ...key,
      routineRevision,
      coinValue: coinValue ?? routine.coinValue,
      round,
    });
  }

  return { pressStep, submit };
}
