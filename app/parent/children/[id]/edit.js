import { Redirect, useLocalSearchParams } from "expo-router";

import { ChildEditor } from "../../../../components/children";
import { NotFound } from "../../../../components/shell";
import { useAllowance } from "../../../../hooks/usePlan";
import { useRecord } from "../../../../hooks/useRecords";

export default function EditChildScreen() {
  const child = useRecord("children", useLocalSearchParams().id);
  const { isReadOnly } = useAllowance("children");
  if (!child) return <NotFound />;
  if (isReadOnly(child.id)) return <Redirect href={`/parent/children/${child.id}`} />;
  return <ChildEditor key={child.id} child={child} />;
}
