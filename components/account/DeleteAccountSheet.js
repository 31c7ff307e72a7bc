import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteAccount } from "../../hooks/account/useWayOut";
import { TextField } from "../fields";
import { ConfirmSheet } from "../ui";
import { RequestFailure } from "./RequestFailure";

/** `message` says what goes with this account; `children` add any further warning. */
export function DeleteAccountSheet({ message, onClose, children }) {
  const { t } = useTranslation("account");
  const deletion = useDeleteAccount();
  const [typed, setTyped] = useState("");
  const word = t("deletion.word");

  return (
    <ConfirmSheet
      danger
      title={t("deletion.title")}
      message={message}
      confirmLabel={t("deletion.action")}
      cancelLabel={t("deletion.keep")}
      disabled={typed.trim().toUpperCase() !== word}
      busy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    >
      {children}
      <TextField
        label={t("deletion.prompt", { word })}
        value={typed}
        onChange={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <RequestFailure error={deletion.error} />
    </ConfirmSheet>
  );
}
