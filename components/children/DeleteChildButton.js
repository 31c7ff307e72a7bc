import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { useRecordsWhere } from "../../hooks/useRecords";
import { formatList } from "../../utils/format";
import { DeleteButton } from "../editor";

/** An editor passes its `leave`, so that it does not ask about edits to a child who is gone. */
export function DeleteChildButton({ child, leave = (go) => go() }) {
  const { t } = useTranslation("today");
  const send = useCommand();
  const { id, name } = child;
  const isTheirs = (record) => record.childId === id;
  const counts = {
    coins: child.coinBalance + child.heldCoins,
    "deleteChild.trophies": useRecordsWhere("trophies", isTheirs).length,
    "deleteChild.entries": useRecordsWhere("entries", isTheirs).length,
    "deleteChild.puzzles": useRecordsWhere("puzzles", ({ unlockedBy }) => unlockedBy.includes(id))
      .length,
  };
  const losses = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([words, count]) => t(words, { count }));

  function remove() {
    leave(() => router.dismissTo("/parent"));
    send("child.delete", { id });
  }

  return (
    <DeleteButton
      label={t("deleteChild.label", { name })}
      title={t("deleteChild.title", { name })}
      message={t("deleteChild.message", {
        name,
        losses: formatList([...losses, t("deleteChild.history")]),
      })}
      confirmLabel={t("deleteChild.confirm")}
      onDelete={remove}
    />
  );
}
