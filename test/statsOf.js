import { datedTrophies } from "../domain/stats/lines.js";
import { overviewOf } from "../domain/stats/overview.js";
import { spanAround } from "../domain/stats/spans.js";
import { viewOf } from "../domain/stats/view.js";
import { recordsOfChild } from "../domain/tables.js";

/** What the Stats screens would read for a child of a memory family, as it is now. */
export function statsOf(family, child, settings) {
  const view = viewOf(family.timeline(child), { weekStartsOn: 1, isPremium: true, ...settings });
  const { routines, purchases, trophies } = family.tables();
  const span = (kind, day = view.today) => spanAround(view, kind, day);
  return {
    view,
    span,
    sources: {
      routines,
      purchases,
      trophies: datedTrophies(recordsOfChild(trophies, child.id), family.timeZone),
      balance: family.balance(child),
    },
    overview: (...which) => overviewOf(view, span(...which)),
    days: (...which) => view.daysIn(span(...which)),
  };
}
