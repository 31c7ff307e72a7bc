import { router } from "expo-router";

import { useFamilyState } from "../../context/FamilyContext";
import { useAddRoutine } from "../routines/useAddRoutine";
import { useRemembered } from "../useRemembered";

/** A new family's first steps. Each is ticked by what the family has, so all devices agree. */
export function useQuickStart() {
  const addRoutine = useAddRoutine();
  const [isDismissed, setDismissed] = useRemembered("quickStartDismissed", false);
  const steps = [
    { name: "routine", isDone: useHasAny("routines"), start: () => addRoutine() },
    { name: "shop", isDone: useHasAny("rewards"), start: () => router.push("/parent/rewards/new") },
    { name: "handOver", isDone: useHasAny("history"), start: () => router.replace("/who") },
  ];
  const next = steps.find((step) => !step.isDone);
  return { steps, next: isDismissed ? undefined : next, dismiss: () => setDismissed(true) };
}

function useHasAny(table) {
  return useFamilyState((state) => state.tables[table].size > 0);
}
