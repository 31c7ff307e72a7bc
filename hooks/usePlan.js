import { useFamilyState, useOpenFamily } from "../context/FamilyContext";
import { idsBeyondFreeLimit, isAtFreeLimit, isPremium } from "../domain/plan";
import { askForPremium } from "../services/paywall";
import { useListed } from "./useRecords";

export function useIsPremium() {
  const { user, now } = useOpenFamily();
  return useFamilyState((state) => isPremium(state.tables.families.get(user.familyId), now()));
}

/** What the family's plan allows of children, routines, rewards or puzzles. */
export function useAllowance(table) {
  const hasPremium = useIsPremium();
  const records = useListed(table);
  const readOnlyIds = hasPremium ? [] : idsBeyondFreeLimit(table, records);

  return {
    isReadOnly: (id) => readOnlyIds.includes(id),

    /** Runs `add` if there is room for one more, or once the parent has subscribed. */
    async withRoom(add) {
      const hasRoom = hasPremium || !isAtFreeLimit(table, records);
      if (hasRoom || (await askForPremium(table))) add();
    },
  };
}
