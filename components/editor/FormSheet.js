import { useState } from "react";

import { useBrowserExitGuard } from "../../hooks/useBrowserExitGuard";
import { Sheet } from "../ui";
import { DiscardSheet } from "./DiscardSheet";

/** A sheet that asks before it closes on something typed. */
export function FormSheet({ hasEdits, onClose, children, ...sheet }) {
  const [isAsking, setAsking] = useState(false);
  const ask = () => setAsking(true);
  useBrowserExitGuard(hasEdits, ask);
  return (
    <Sheet onClose={hasEdits ? ask : onClose} {...sheet}>
      {children}
      <DiscardSheet exit={{ isAsking, stay: () => setAsking(false), discard: onClose }} />
    </Sheet>
  );
}
