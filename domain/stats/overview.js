import { partsOf, spanBefore } from "./spans.js";
import { tally } from "./tally.js";

/** A span's figures, those of its parts, and those of the span before when they can be compared. */
export function overviewOf(view, span) {
  const days = view.daysIn(span);
  const total = measure(view, span, days);
  const earlierSpan = spanBefore(view, span);
  const before = earlierSpan && measure(view, earlierSpan);
  const isComparable = total.counted > 0 && before?.counted > 0 && !before.isCutShort;
  return {
    total,
    parts: measureParts(view, span, days),
    before: isComparable ? before : null,
  };
}

export function measureParts(view, span, days, kind) {
  let end = 0;
  return partsOf(view, span, kind).map((part) => {
    const start = end;
    while (days[end]?.date <= part.to) end += 1;
    return measure(view, part, days.slice(start, end));
  });
}

/** A span with its tally. It `isLocked` when the plan hides all of it, `isCutShort` when only some. */
export function measure(view, span, days = view.daysIn(span)) {
  const hasDays = days.length > 0;
  const hasLock = view.locksPartOf(span);
  const isCutShort = hasLock && hasDays;
  return {
    ...span,
    from: isCutShort ? view.shown.from : span.from,
    hasDays,
    isCutShort,
    isLocked: hasLock && !hasDays,
    ...tally(days),
  };
}

/** "noRoutine" or "firstDay" until a child has anything to count, and "underWay" from then on. */
export function stageOf(view, routines) {
  if (view.firstDay < view.today) return "underWay";
  if (tally(view.daysIn(view.shown)).done > 0) return "underWay";
  return routines.some(({ childIds }) => childIds.includes(view.childId))
    ? "firstDay"
    : "noRoutine";
}
