import { useMutation } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/DeviceContext";
import { showToast } from "../../services/toast";
import { describeError } from "../../utils/describeError";
import { TextField } from "../fields";
import { Banner, ConfirmSheet } from "../ui";

/** `message` says what goes with this account; `children` add any further warning. */
export function DeleteAccountSheet({ message, onClose, children }) {
  const { t } = useTranslation("account");
  const session = useSession();
  const [typed, setTyped] = useState("");
  const word = t("deletion.word");
  const deletion = useMutation({
    mutationFn: () => session.deleteAccount(),
    onSuccess: () => showToast({ message: t("deletion.done") }),
  });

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
      {deletion.error && (
        <Banner tone="danger" icon={CircleAlert} message={describeError(deletion.error)} />
      )}
    </ConfirmSheet>
  );
}
