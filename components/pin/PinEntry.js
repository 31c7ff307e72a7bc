import { useState } from "react";

import { useLayout } from "../../hooks/useLayout";
import { PIN_LENGTH } from "../../services/pin";
import { Column, Keypad, LiveWords, PinDots, Row } from "../ui";

/** Collects a PIN, hands it to `onEnter` and starts over. `header` sits above the message. */
export function PinEntry({ header, message, wrong, disabled, onEnter }) {
  const { isShort } = useLayout();
  const [digits, setDigits] = useState("");
  const Frame = isShort ? Row : Column;
  const showsWrong = wrong && digits === "";

  function add(digit) {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : "");
    if (pin.length === PIN_LENGTH) onEnter(pin);
  }

  return (
    <Frame gap="xl" align="center" justify="center">
      <Column align="center" grow={isShort}>
        {header}
        <LiveWords tone={showsWrong ? "danger" : "muted"} center silent={disabled}>
          {message}
        </LiveWords>
        <PinDots filled={digits.length} length={PIN_LENGTH} wrong={showsWrong} />
      </Column>
      <Keypad disabled={disabled} onDigit={add} onErase={() => setDigits(digits.slice(0, -1))} />
    </Frame>
  );
}
