import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";

import { daysBetween } from "../../domain/days";
import { useToday } from "../../hooks/useClock";
import { useCommand } from "../../hooks/useCommand";
import { useListed, useRecord } from "../../hooks/useRecords";
import { newId } from "../../services/random";
import { showToast } from "../../services/toast";
import { formatDay, formatList } from "../../utils/format";
import { ShowMore } from "../lists";
import { Column, DoubleTapGuard, ListGroup, ListRow, RoundButton } from "../ui";

export function BreakList({ breaks, step }) {
  return (
    <Column>
      <ShowMore as={ListGroup} step={step}>
        {breaks.map(({ key, ...fields }) => (
          <BreakRow key={key} {...fields} />
        ))}
      </ShowMore>
      <DoubleTapGuard key={breaks.length} />
    </Column>
  );
}

function BreakRow({ from, to, routineId, records }) {
  const { t } = useTranslation("today");
  const send = useCommand();
  const thisYear = useToday().slice(0, 4);
  const routine = useRecord("routines", routineId);
  const names = useListed("children")
    .filter(({ id }) => records.some(({ childId }) => childId === id))
    .map(({ name }) => name);

  const written = (day) => formatDay(day, day.startsWith(thisYear) ? "weekday" : "dated");
  const endNamesTheYear = !to.startsWith(thisYear) && from.startsWith(to.slice(0, 4));
  const start = endNamesTheYear ? formatDay(from) : written(from);
  const dates = from === to ? written(from) : t("daysOff.range", { from: start, to: written(to) });
  const who = formatList(names);
  const length = t("days", { count: daysBetween(from, to) + 1 });

  async function remove() {
    const ids = records.map(({ id }) => ({ id }));
    if (!(await send("dayOff.delete", ids))) return;
    const copies = records.map((record) => ({ ...record, id: newId() }));
    const restore = () => send("dayOff.save", copies);
    showToast({ message: t("daysOff.removed"), action: { label: t("undo"), onPress: restore } });
  }

  return (
    <ListRow
      emoji={routine?.icon ?? "🌴"}
      title={dates}
      subtitle={t(routine ? "daysOff.fromOne" : "daysOff.fromAll", {
        who,
        length,
        title: routine?.title,
      })}
      action={
        <RoundButton icon={Trash} label={t("daysOff.remove", { dates, who })} onPress={remove} />
      }
    />
  );
}
