import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePinCheck } from "../../hooks/pin/usePinCheck";
import { Button, Row } from "../ui";
import { ChangePinSheet } from "./ChangePinSheet";
import { PinEntry } from "./PinEntry";

/** Asks for the family's PIN, and calls `onPass` when it is right or has been reset. */
export function PinCheck({ header, onPass }) {
  const { t } = useTranslation("pin");
  const { check, secondsLocked, wasWrong } = usePinCheck(onPass);
  const [isForgotten, setForgotten] = useState(false);
  const isLocked = secondsLocked > 0;
  return (
    <>
      <PinEntry
        header={header}
        message={
          isLocked ? t("locked", { count: secondsLocked }) : t(wasWrong ? "wrong" : "prompt")
        }
        wrong={wasWrong || isLocked}
        disabled={isLocked}
        onEnter={check}
      />
      <Row justify="center">
        <Button variant="text" label={t("forgot")} onPress={() => setForgotten(true)} />
      </Row>
      {isForgotten && (
        <ChangePinSheet isForgotten onChanged={onPass} onClose={() => setForgotten(false)} />
      )}
    </>
  );
}
