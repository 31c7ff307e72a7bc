import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useChangePin } from "../../hooks/pin/useChangePin";
import { AccountProof } from "../account";
import { Sheet } from "../ui";
import { NewPin } from "./NewPin";

/** Sets a new PIN. When the old one `isForgotten`, the parent first proves the account. */
export function ChangePinSheet({ onClose, ...steps }) {
  const { t } = useTranslation("pin");
  return (
    <Sheet title={t(steps.isForgotten ? "reset" : "change")} onClose={onClose}>
      <Steps {...steps} />
    </Sheet>
  );
}

// Inside the sheet, so that a proof is forgotten as soon as another screen covers it.
function Steps({ isForgotten, onChanged }) {
  const changePin = useChangePin(onChanged);
  const [isProved, setProved] = useState(!isForgotten);
  if (!isProved) return <AccountProof onProved={() => setProved(true)} />;
  return <NewPin onChosen={changePin} />;
}
