import { router } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { buildApprovals } from "../../domain/approvals";
import { showToast } from "../../services/toast";
import { useMinute, useToday } from "../useClock";
import { useCommand } from "../useCommand";
import { useTable } from "../useRecords";
import { useRunActions } from "./useRunActions";

export function useApprovals() {
  const { t } = useTranslation("approvals");
  const send = useCommand();
  const runActions = useRunActions();
  const [rejecting, setRejecting] = useState(null);
  const lists = buildApprovals(
    {
      runs: useTable("runs"),
      purchases: useTable("purchases"),
      routines: useTable("routines"),
      children: useTable("children"),
    },
    { now: useMinute(), today: useToday() },
  );

  const actions = useMemo(() => {
    const deciding =
      (type, outcome) =>
      async ({ id, title, price }, { name }) => {
        if (!(await send(type, { purchaseId: id }))) return;
        showToast({ message: t(`outcome.${outcome}`, { title, name, count: price }) });
      };
    return {
      ...runActions,
      fulfil: deciding("purchase.fulfil", "fulfilled"),
      decline: deciding("purchase.decline", "declined"),
      openToday: () => router.navigate("/parent"),
      startRejecting: setRejecting,
      stopRejecting: () => setRejecting(null),
    };
  }, [runActions, send, t]);

  return {
    ...lists,
    waitingCount: lists.submitted.length + lists.pending.length + lists.forgotten.length,
    // The sheet goes if another parent decides first, and stays gone when the child tries again.
    rejecting: lists.submitted.find(
      ({ run }) => run.id === rejecting?.id && run.round === rejecting.round,
    ),
    actions,
  };
}
