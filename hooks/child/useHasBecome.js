import { useState } from "react";

/** True when `isSo` turned true on screen. What was already so on opening is not celebrated again. */
export function useHasBecome(isSo) {
  const [wasNot, setWasNot] = useState(!isSo);
  if (!isSo && !wasNot) setWasNot(true);
  return isSo && wasNot;
}
