import { router } from "expo-router";

import { PROMPTS } from "../../constants/diary";
import { daysBetween } from "../../domain/days";
import { useChild } from "../useChild";
import { useToday } from "../useClock";
import { useDraft, useHasDraft } from "./useDraft";

export function useDiary() {
  const { id: childId, position } = useChild();
  const today = useToday();
  const draft = useDraft(childId);
  const hasDraft = useHasDraft(childId);
  // A new question each day, and not the same one for siblings.
  const prompt = PROMPTS[(daysBetween("2000-01-01", today) + position) % PROMPTS.length];
  const entryPath = `/child/${childId}/entry`;
  const write = () => router.navigate(`${entryPath}/new`);

  return {
    childId,
    entryPath,
    listPath: `/child/${childId}/diary`,
    prompt,
    hasDraft,
    write,

    // The mood travels in the sealed draft: in the address, the browser's history would keep it.
    writeFeeling(mood) {
      draft.keep({ date: today, text: "", mood, prompt });
      write();
    },
  };
}
