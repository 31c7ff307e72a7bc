import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useOpenFamily } from "../../context/FamilyContext";
import { runIdOf } from "../../domain/runs";
import { newId } from "../../services/random";
import { showToast } from "../../services/toast";
import { useCommand } from "../useCommand";

/**
 * What a parent can do about a routine on one day. Each takes { routineId, childId, date }, which a
 * run also is, says what happened, and resolves to whether it did.
 */
export function useRunActions() {
  const { t } = useTranslation("approvals");
  const { store } = useOpenFamily();
  const send = useCommand();

  return useMemo(() => {
    const byId = (key) => ({ runId: runIdOf(key) });
    const balanceOf = (key) => store.getState().tables.children.get(key.childId)?.coinBalance;

    function tell(message, takeBack) {
      showToast({ message, action: takeBack && { label: t("undo"), onPress: takeBack } });
    }

    async function act(outcome, key, [type, input], takeBack) {
      const balance = balanceOf(key);
      if (!(await send(type, input))) return false;
      const { children, routines } = store.getState().tables;
      const words = {
        name: children.get(key.childId).name,
        title: routines.get(key.routineId).title,
        count: Math.abs(balanceOf(key) - balance),
      };
      tell(t(`outcome.${outcome}`, words), takeBack);
      return true;
    }

    const undo = (key) => act("undone", key, ["run.undo", byId(key)]);

    return {
      undo,
      approve: (key) => act("approved", key, ["run.approve", byId(key)], () => undo(key)),
      markDone: (key) => act("markedDone", key, ["run.markDone", keyOnly(key)]),

      reject: (run, { note, stepIds }) =>
        act("sentBack", run, ["run.reject", { ...byId(run), round: run.round, note, stepIds }]),

      skip(key) {
        const { routineId, childId, date } = key;
        const dayOff = { id: newId(), childId, routineId, from: date, to: date };
        const bringBack = () => send("dayOff.delete", { id: dayOff.id });
        return act("skipped", key, ["dayOff.save", dayOff], bringBack);
      },

      async approveAll(keys) {
        const inputs = keys.map(byId);
        if (!(await send("run.approve", inputs))) return false;
        tell(t("outcome.allApproved", { count: keys.length }), () => send("run.undo", inputs));
        return true;
      },
    };
  }, [send, store, t]);
}

function keyOnly({ routineId, childId, date }) {
  return { routineId, childId, date };
}
