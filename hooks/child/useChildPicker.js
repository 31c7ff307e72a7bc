import { router, useLocalSearchParams, useNavigation } from "expo-router";

import { isDue } from "../../domain/schedule";
import { useToday } from "../useClock";
import { useListed, useRecord } from "../useRecords";

export function useChildPicker() {
  const navigation = useNavigation();
  const today = useToday();
  // A reminder for a routine that siblings share asks who is here first.
  const reminded = useRecord("routines", useLocalSearchParams().routineId);

  function pick(child) {
    const goesOn = reminded && isDue(reminded, child.id, today);
    if (reminded) navigation.setParams({ routineId: undefined });
    router.push(
      goesOn ? `/child/${child.id}/routine/${reminded.id}?date=${today}` : `/child/${child.id}`,
    );
  }

  // After the idle lock the parent's screens are still underneath, with their edits.
  function leave() {
    const isUnderneath = navigation.getState().routes.some(({ name }) => name === "parent");
    if (isUnderneath) navigation.popTo("parent");
    else router.replace("/parent");
  }

  return { children: useListed("children"), pick, leave };
}
