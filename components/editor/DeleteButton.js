import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmSheet } from "../ui";

/** Asks first. `title`, `message` and children say what will go. */
export function DeleteButton({ label, onDelete, ...question }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <Button variant="dangerSoft" icon={Trash} label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        visible={isAsking}
        confirmLabel={t("delete")}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
        {...question}
      />
    </>
  );
}
