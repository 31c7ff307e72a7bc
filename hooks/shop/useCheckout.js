import { useDeferredValue, useEffect, useRef, useState } from "react";

import { useCommand } from "../useCommand";
import { useFeedback } from "../useFeedback";

export function useCheckout({ childId, reward, onRefused }) {
  const send = useCommand();
  const play = useFeedback();
  const hasPaid = useRef(false);
  const [isBought, setBought] = useState(false);
  // The ticket paints first; sound and confetti follow.
  const isCelebrating = useDeferredValue(isBought);

  useEffect(() => {
    if (isCelebrating) play("fanfare");
  }, [isCelebrating, play]);

  // One checkout is one purchase, however often it is tapped while a slow device stores it.
  async function buy() {
    if (hasPaid.current) return;
    hasPaid.current = true;
    const { id: rewardId, title, emoji, price } = reward;
    if (await send("purchase.create", { childId, rewardId, title, emoji, price })) setBought(true);
    else onRefused();
  }

  return { isBought, isCelebrating, buy };
}
