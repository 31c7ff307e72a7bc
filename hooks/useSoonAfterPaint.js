import { useEffect } from "react";

const DELAY_MS = 200;

/** Does `work`, if there is any, in the pause before the person's next tap. */
export function useSoonAfterPaint(work) {
  useEffect(() => {
    if (!work) return;
    const timer = setTimeout(work, DELAY_MS);
    return () => clearTimeout(timer);
  }, [work]);
}
