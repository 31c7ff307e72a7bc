import { dayOf } from "../../domain/days";
import { useIsPremium } from "../usePlan";
import { useFamily } from "../useRecords";

/** `standing` is "free", "premium" or "lapsed"; `endsOn` is the day that premium ends or ended. */
export function usePremiumStanding() {
  const { premiumUntil, timeZone } = useFamily();
  const isPremium = useIsPremium();
  if (!premiumUntil) return { standing: "free", endsOn: null };
  return { standing: isPremium ? "premium" : "lapsed", endsOn: dayOf(premiumUntil, timeZone) };
}
