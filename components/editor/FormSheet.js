import { useState } from "react";

import { Sheet } from "../ui";
import { DiscardSheet } from "./DiscardSheet";

/** A sheet that asks before it closes on something typed. */
export function FormSheet({ hasEdits, onClose, children, ...sheet }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <Sheet onClose={hasEdits ? () => setAsking(true) : onClose} {...sheet}>
      {children}
      <DiscardSheet exit={{ isAsking, stay: () => setAsking(false), discard: onClose }} />
    </Sheet>
  );
}
