import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { NIL } from "uuid";

import { useFamilyState, useOpenFamily } from "../../context/FamilyContext";
import { isHandedIn, runIdOf } from "../../domain/runs";
import { canOpenChecklist } from "../../domain/steps";
import { useHasBecome } from "../child/useHasBecome";
import { useChild } from "../useChild";
import { useCommand } from "../useCommand";
import { useFeedback } from "../useFeedback";
import { useRecord } from "../useRecords";
import { checklistActions } from "./checklistActions";

/** Holds nothing that a tick changes: each part follows its own slice of the run (see useSteps). */
export function useChecklist() {
  const { routineId, date } = useLocalSearchParams();
  const family = useOpenFamily();
  const child = useChild();
  const routine = useRecord("routines", routineId);
  const send = useCommand();
  const play = useFeedback();
  const childId = child.id;

  // Fixed on opening, so that neither midnight nor a parent's edit takes it away half done.
  const opened = useMemo(() => {
    const { tables, today, unsent } = family.store.getState();
    const key = { routineId, childId, date: date ?? today };
    const runId = runIdOf(key);
    const found = { routine: tables.routines.get(routineId), run: tables.runs.get(runId) };
    const isOffered = canOpenChecklist({ ...key, ...found, today });
    return { key, runId, isOffered, routineRevision: revisionSeen(found.routine, unsent) };
  }, [family, routineId, childId, date]);

  const isFinished = useFamilyState((state) => isHandedIn(state.tables.runs.get(opened.runId)));
  const isJustFinished = useHasBecome(isFinished);

  return useMemo(
    () => ({
      ...opened,
      ...checklistActions({ ...opened, routine, family, send, play }),
      child,
      routine,
      isFinished,
      isJustFinished,
      switchMode: () =>
        send("child.choose", { childId: child.id, oneStepMode: !child.oneStepMode }),
      // Not simply back: a reminder opens the checklist with no day behind it.
      leave: () => router.dismissTo(`/child/${child.id}`),
    }),
    [opened, child, routine, isFinished, isJustFinished, family, send, play],
  );
}

// An edit that is still unsent may land on top of another parent's, which this child has not seen.
function revisionSeen(routine, unsent) {
  return unsent.some(({ id }) => id === routine?.revision) ? NIL : routine?.revision;
}
