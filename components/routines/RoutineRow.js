import { useFamily } from "../../hooks/useRecords";
import { formatSchedule } from "../../utils/routines";
import { CoinPill, ListRow } from "../ui";

export function RoutineRow({ routine, ...row }) {
  const { weekStartsOn } = useFamily();
  return (
    <ListRow
      emoji={routine.icon}
      title={routine.title}
      subtitle={formatSchedule(routine, weekStartsOn)}
      trailing={<CoinPill amount={routine.coinValue} />}
      {...row}
    />
  );
}
