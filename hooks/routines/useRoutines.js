import { router } from "expo-router";
import { useMemo, useState } from "react";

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
  const routine = routines.find(({ id }) => id === menuId);

  const cardActions = useMemo(
    () => ({
      edit: (id) => router.push(`/parent/routines/${id}`),
      openMenu: setMenuId,
      setActive: (id, active) => send("routine.save", { id, active }),
    }),
    [send],
  );

  const closing = (act) => () => {
    setMenuId(null);
    act?.(menuId);
  };

  return {
    routines: [...routines].sort(byStartTime),
    isReadOnly,
    addRoutine: () => addRoutine(),
    cardActions,
    menu: routine && {
      routine,
      onClose: closing(),
      onEdit: closing(cardActions.edit),
      onDuplicate: closing((id) => addRoutine({ copy: id })),
      onDelete: closing((id) => send("routine.delete", { id })),
    },
  };
}
