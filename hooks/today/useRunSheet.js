import { router } from "expo-router";
import { useState } from "react";

import { covers } from "../../domain/daysOff";
import { canMarkDone, canUndo } from "../../domain/runs";
import { useRunActions } from "../approvals/useRunActions";
import { useMinute, useToday } from "../useClock";
import { useCommand } from "../useCommand";
import { useRecordsWhere } from "../useRecords";

/** What can be done about one row of Today. An action that does not apply is false. */
export function useRunSheet({ key, routine, run, status }, close) {
  const actions = useRunActions();
  const send = useCommand();
  const now = useMinute();
  const today = useToday();
  const [isRejecting, setRejecting] = useState(false);
  const skips = useRecordsWhere(
    "daysOff",
    (off) => off.childId === key.childId && off.routineId === routine.id && covers(off, key.date),
  );

  const closing = (act) => () => {
    close();
    act(key);
  };

  // A longer break is removed where its dates show, so that other days do not change unseen.
  function bringBack() {
    const ids = skips.map(({ id }) => ({ id }));
    if (skips.some(({ from, to }) => from !== to)) router.push("/parent/days-off");
    else send("dayOff.delete", ids);
  }

  const isOpen = status === "todo" || status === "in_progress";
  const isUnfinished = isOpen || status === "sent_back";
  return {
    isRejecting: isRejecting && status === "submitted",
    setRejecting,
    approve: status === "submitted" && closing(actions.approve),
    markDone: isUnfinished && canMarkDone(key.date, today) && closing(actions.markDone),
    others: {
      undo: status === "approved" && canUndo(run, now) && closing(actions.undo),
      skip: isOpen && closing(actions.skip),
      bringBack: status === "skipped" && closing(bringBack),
      edit: !routine.archivedAt && closing(() => router.push(`/parent/routines/${routine.id}`)),
    },
  };
}
