import { useMemo, useState } from "react";

import { overviewOf } from "../../domain/stats/overview";
import { nearestLivedDay, spanAround } from "../../domain/stats/spans";

/**
 * Which days a screen shows. The figures, the calendar and the heat map each show the span of their
 * own kind around one `anchor` day, so stepping any of them keeps all three in agreement.
 */
export function useSpan(view, first = {}) {
  const [kind, setKind] = useState(first.kind ?? "month");
  const [chosenDay, setChosenDay] = useState(first.day ?? null);
  const anchor = nearestLivedDay(view, chosenDay ?? view.today);

  return useMemo(() => {
    const span = spanAround(view, kind, anchor);
    // Back at today, the screen follows the calendar again when midnight passes.
    const moveTo = (day) => setChosenDay(day < view.today ? day : null);
    return { view, span, anchor, overview: overviewOf(view, span), setKind, moveTo };
  }, [view, kind, anchor]);
}
