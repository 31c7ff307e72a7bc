import { useDeferredValue } from "react";

/** For the lower part of a screen, so that the top does not wait for it. */
export function AfterFirstPaint({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
