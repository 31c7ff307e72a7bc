import { planReminders } from "../domain/reminders";
import { isDue } from "../domain/schedule";
import { i18n } from "../locales";
import { formatList } from "../utils/format";

/** The notifications that a family's records call for. `clockOffset` is how slow the device is. */
export function remindersFor(tables, { now, clockOffset }) {
  return planReminders(tables, now).map(({ at, due }) => ({
    id: at,
    at: Date.parse(at) - clockOffset,
    ...wordsFor(due),
    data: {
      routineIds: due.map(({ routine }) => routine.id),
      childIds: [...new Set(due.flatMap(({ children }) => children.map((child) => child.id)))],
    },
  }));
}

function wordsFor(due) {
  const t = i18n.getFixedT(null, "reminders");
  if (due.length === 0) return { title: t("last.title"), body: t("last.body") };

  const routines = due.map(({ routine, children }) => ({
    title: routine.title,
    names: formatList(children.map((child) => child.name)),
    count: routine.coinValue,
  }));
  const line = due.length === 1 ? "ring.only" : "ring.oneOfMany";
  return {
    title: t("ring.title", { titles: formatList(routines.map(({ title }) => title)) }),
    body: routines.map((routine) => t(line, routine)).join("\n"),
  };
}

/** Where a tap leads: as near to the routine as can be told, and by today, since a tap can be late. */
export function addressOfReminder({ routineIds = [], childIds = [] }, { tables, today }) {
  const [childId, sibling] = childIds.filter((id) => tables.children.has(id));
  if (!childId) return null;

  const routine = routineIds.length === 1 && tables.routines.get(routineIds[0]);
  const canOpen = routine && isDue(routine, childId, today);
  if (sibling) return canOpen ? `/who?routineId=${routine.id}` : "/who";
  return canOpen ? `/child/${childId}/routine/${routine.id}?date=${today}` : `/child/${childId}`;
}
