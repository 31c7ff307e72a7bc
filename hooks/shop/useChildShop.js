import { useCallback, useMemo, useState } from "react";

import { forSale } from "../../domain/shop";
import { useChild } from "../useChild";
import { useCommand } from "../useCommand";
import { useFeedback } from "../useFeedback";
import { useListed } from "../useRecords";

export function useChildShop() {
  const child = useChild();
  const send = useCommand();
  const play = useFeedback();
  const stock = useListed("rewards");
  const rewards = useMemo(() => forSale(stock), [stock]);
  // The reward as it was when tapped, so a child is never charged a price they did not see.
  const [checkout, setCheckout] = useState(null);
  const childId = child.id;

  const ask = useCallback((reward) => setCheckout({ reward, isBought: false }), []);

  const saveFor = useCallback(
    (savingForRewardId) => send("child.choose", { childId, savingForRewardId }),
    [send, childId],
  );

  async function buy() {
    const { id: rewardId, title, emoji, price } = checkout.reward;
    const isBought = await send("purchase.create", { childId, rewardId, title, emoji, price });
    setCheckout(isBought ? { ...checkout, isBought } : null);
    if (isBought) play("fanfare");
  }

  return { child, rewards, checkout, ask, buy, saveFor, leaveCheckout: () => setCheckout(null) };
}
