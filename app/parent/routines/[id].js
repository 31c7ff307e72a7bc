import { useLocalSearchParams } from "expo-router";

import { RoutineEditor } from "../../../components/dragging";
import { ReadOnlyRoutine } from "../../../components/routineEditor";
import { NotFound } from "../../../components/shell";
import { isListed } from "../../../domain/tables";
import { useAllowance } from "../../../hooks/usePlan";
import { useRecord } from "../../../hooks/useRecords";

export default function EditRoutineScreen() {
  const routine = useRecord("routines", useLocalSearchParams().id);
  const { isReadOnly } = useAllowance("routines");
  if (!isListed(routine)) return <NotFound />;
  if (isReadOnly(routine.id)) return <ReadOnlyRoutine routine={routine} />;
  return <RoutineEditor key={routine.id} routine={routine} />;
}
