import { useLocalSearchParams } from "expo-router";

import { ChildOverview } from "../../../../components/childOverview";
import { NotFound } from "../../../../components/shell";
import { useRecord } from "../../../../hooks/useRecords";

export default function ChildOverviewScreen() {
  const child = useRecord("children", useLocalSearchParams().id);
  return child ? <ChildOverview child={child} /> : <NotFound />;
}
