import { useFamilyState } from "../context/FamilyContext";

/** The date in the family's time zone. It turns over at midnight by itself. */
export function useToday() {
  return useFamilyState((state) => state.today);
}

/** The corrected time as an ISO instant, renewed each minute. */
export function useMinute() {
  return useFamilyState((state) => state.minute);
}
