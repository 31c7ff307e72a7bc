import { use, useCallback, useMemo, useState } from "react";

import { ChildIdContext } from "../../context/ChildContext";
import { forSale } from "../../domain/shop";
import { useCommand } from "../useCommand";
import { useListed } from "../useRecords";

/** It does not follow the balance, so spending coins renders only the parts that show them. */
export function useChildShop() {
  const childId = use(ChildIdContext);
  const send = useCommand();
  const stock = useListed("rewards");
  const rewards = useMemo(() => forSale(stock), [stock]);
  // The reward as it was when tapped, so a child is never charged a price they did not see.
  const [chosen, choose] = useState(null);

  const saveFor = useCallback(
    (savingForRewardId) => send("child.choose", { childId, savingForRewardId }),
    [send, childId],
  );

  return { childId, rewards, chosen, choose, saveFor };
}
