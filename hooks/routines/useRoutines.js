import { router } from "expo-router";
import { useState } from "react";

import { byStartTime } from "../../domain/routines";
import { useCommand } from "../useCommand";
import { useAllowance } from "../usePlan";
import { useListed } from "../useRecords";
import { useAddRoutine } from "./useAddRoutine";

export function useRoutines() {
  const routines = useListed("routines");
  const { isReadOnly } = useAllowance("routines");
  const addRoutine = useAddRoutine();
  const send = useCommand();
  const [menuId, setMenuId] = useState(null);

  const closing = (act) => (routine) => {
    setMenuId(null);
    act(routine);
  };

  return {
    routines: [...routines].sort(byStartTime),
    menuRoutine: routines.find(({ id }) => id === menuId),
    isReadOnly,
    actions: {
      add: () => addRoutine(),
      openMenu: ({ id }) => setMenuId(id),
      closeMenu: () => setMenuId(null),
      setActive: ({ id }, active) => send("routine.save", { id, active }),
      edit: closing(({ id }) => router.push(`/parent/routines/${id}`)),
      duplicate: closing(({ id }) => addRoutine({ copy: id })),
      remove: closing(({ id }) => send("routine.delete", { id })),
    },
  };
}
