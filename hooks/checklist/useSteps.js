import { useFamilyState } from "../../context/FamilyContext";
import { stateOfStep } from "../../domain/steps";
import { useRemembered } from "../useRemembered";

/**
 * One plain value from a checklist's progress: `select(stateOf, run)`, where `stateOf(step)` is "todo",
 * "done" or "redo". The caller renders again only when that value changes.
 */
export function useSteps({ runId }, select) {
  const [looks] = useRemembered("secondLooks", []);
  return useFamilyState((state) => {
    const run = state.tables.runs.get(runId);
    return select((step) => stateOfStep(step, run, looks), run);
  });
}
