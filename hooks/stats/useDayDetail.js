import { useTranslation } from "react-i18next";

import { canMarkDone } from "../../domain/runs";
import { cellOf } from "../../domain/stats/calendar";
import { linesOf } from "../../domain/stats/lines";
import { newId } from "../../services/random";
import { showToast } from "../../services/toast";
import { useRunActions } from "../approvals/useRunActions";
import { useCommand } from "../useCommand";
import { useRecordsWhere } from "../useRecords";
import { useSources } from "./useSources";

const UNFINISHED = ["open", "missed"];

export function useDayDetail({ childId, today }, day) {
  const { t } = useTranslation("stats");
  const { date } = day;
  const send = useCommand();
  const runActions = useRunActions();
  // A longer holiday is changed where it was made, so that one tap here never undoes a fortnight.
  const ownDaysOff = useRecordsWhere(
    "daysOff",
    (off) => off.childId === childId && off.from === date && off.to === date,
  );

  function actionFor({ id, outcome }) {
    const onRun = (name) => ({
      name,
      run: () => runActions[name]({ routineId: id, childId, date }),
    });
    if (outcome === "waiting") return onRun("approve");
    if (UNFINISHED.includes(outcome) && canMarkDone(date, today)) return onRun("markDone");
    if (outcome !== "pending") return null;
    return { name: "approve", run: () => send("purchase.fulfil", { purchaseId: id }) };
  }

  async function makeDayOff() {
    const isSaved = await send("dayOff.save", { id: newId(), childId, from: date, to: date });
    if (isSaved) showToast({ message: t("day.madeOff") });
  }

  function dayAction() {
    if (UNFINISHED.includes(day.state)) return { name: "makeOff", run: makeDayOff };
    const ids = ownDaysOff.map(({ id }) => ({ id }));
    return ids.length > 0 ? { name: "countAgain", run: () => send("dayOff.delete", ids) } : null;
  }

  return {
    cell: cellOf(day),
    lines: linesOf(day, useSources(childId)).map((line) => ({ ...line, action: actionFor(line) })),
    action: dayAction(),
  };
}
