import { addDays, earlier } from "../days.js";
import {
  ENOUGH,
  fortnightsOf,
  hardestRoutine,
  hardestWeekday,
  neverHandedIn,
  rateChange,
  steadiest,
  stickingStep,
  stillWaiting,
  timeChange,
  trophyInReach,
} from "./patterns.js";
import { byRoutine } from "./routines.js";
import { tally } from "./tally.js";

const FORTNIGHT = 14;
const MOST_OBSERVATIONS = 3;

/**
 * At most three things worth knowing about the four weeks that end with `span`, each with its `kind`
 * and its evidence. Good news comes first, and always keeps a place.
 */
export function observationsOf(view, span, nextTrophy = null) {
  const to = earlier(span.to, view.today);
  const range = view.clip({ from: addDays(to, 1 - 2 * FORTNIGHT), to });
  const days = view.daysIn(range);
  const settledDays = days.filter((day) => tally([day]).counted > 0).length;
  if (settledDays < ENOUGH.days)
    return { range, settledDays, observations: stillWaiting(days, view) };

  const routines = byRoutine(days);
  const changes = fortnightsOf(days, addDays(to, -FORTNIGHT)).flatMap((pair) => [
    ...rateChange(pair),
    ...timeChange(pair),
  ]);
  const [bestNews, ...goodNews] = [
    ...(to === view.today ? trophyInReach(nextTrophy) : []),
    ...changes.filter(({ isGood }) => isGood),
    ...steadiest(routines),
  ];
  const toActOn = [
    ...stillWaiting(days, view),
    ...stickingStep(routines),
    ...neverHandedIn(days),
    ...hardestWeekday(days, view),
    ...changes.filter(({ isGood }) => !isGood),
    ...hardestRoutine(routines, days),
  ];
  const observations = [bestNews, ...toActOn, ...goodNews].filter(Boolean);
  return { range, settledDays, observations: observations.slice(0, MOST_OBSERVATIONS) };
}
