import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useChangePin } from "../../hooks/account/useChangePin";
import { AccountProof } from "../account";
import { Sheet } from "../ui";
import { NewPin } from "./NewPin";

export function ForgottenPinSheet({ onChanged, onClose }) {
  const { t } = useTranslation("pin");
  const changePin = useChangePin(onChanged);
  const [isProved, setProved] = useState(false);
  return (
    <Sheet title={t("reset")} onClose={onClose}>
      {isProved ? (
        <NewPin onChosen={changePin} />
      ) : (
        <AccountProof onProved={() => setProved(true)} />
      )}
    </Sheet>
  );
}
