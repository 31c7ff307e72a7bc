import { useState } from "react";
import { useTranslation } from "react-i18next";

import { hashPin } from "../../services/pin";
import { PinEntry } from "./PinEntry";

/** Asks for a PIN twice, and hands `onChosen` its hash. */
export function NewPin({ header, prompt, onChosen }) {
  const { t } = useTranslation("pin");
  const [first, setFirst] = useState(null);
  const [hasDiffered, setHasDiffered] = useState(false);

  function enter(pin) {
    if (pin === first) onChosen(hashPin(pin));
    setHasDiffered(first !== null && pin !== first);
    setFirst(first === null ? pin : null);
  }

  const opening = hasDiffered ? t("differed") : (prompt ?? t("choose"));
  return (
    <PinEntry
      header={header}
      message={first === null ? opening : t("again")}
      wrong={hasDiffered}
      onEnter={enter}
    />
  );
}
