import { useTranslation } from "react-i18next";

import { usePinCheck } from "../../hooks/usePinCheck";
import { PinEntry } from "./PinEntry";

/** Asks for the family's PIN, and calls `onPass` when it is right. */
export function PinCheck({ header, onPass }) {
  const { t } = useTranslation("pin");
  const { check, secondsLocked, wasWrong } = usePinCheck(onPass);
  const isLocked = secondsLocked > 0;
  return (
    <PinEntry
      header={header}
      message={isLocked ? t("locked", { count: secondsLocked }) : t(wasWrong ? "wrong" : "prompt")}
      wrong={wasWrong || isLocked}
      disabled={isLocked}
      onEnter={check}
    />
  );
}
