import { useQuery } from "@tanstack/react-query";

import { useSession } from "../../context/DeviceContext";
import { useOpenFamily } from "../../context/FamilyContext";
import { useServices } from "../../context/ServicesContext";
import { useIsPremium } from "../usePlan";

export const UNCLAIMED_PURCHASE = "unclaimedPurchase";

/** Hands a receipt to the server, and resolves to whether the family is premium by it. */
export function useClaimReceipt() {
  const { billing } = useServices();
  const { api } = useSession();
  const { sync } = useOpenFamily();

  return async function claim(receipt) {
    const { entitlement } = await api.post("/billing/receipts", { store: billing.store, receipt });
    // The server has the purchase now, and neither of these failing can take it away.
    await Promise.allSettled([billing.finish(receipt), sync()]);
    return entitlement.active;
  };
}

/** Whether a claim failed only because the server or the store was out of reach. */
export function isWorthRetrying(error) {
  return error?.code === "offline" || error?.status >= 500;
}

/** Finds what was paid for but never reached the server: approved later, or cut off half way. */
export function useUnclaimedPurchase() {
  const { billing } = useServices();
  const { scope } = useOpenFamily();
  const isPremium = useIsPremium();
  const claim = useClaimReceipt();

  useQuery({
    queryKey: [UNCLAIMED_PURCHASE, scope],
    enabled: Boolean(billing) && !isPremium,
    async queryFn() {
      const owned = await billing.entitlement();
      return owned && claim(owned.receipt);
    },
    refetchOnWindowFocus: "always",
    retry: (failures, error) => isWorthRetrying(error),
    gcTime: 0,
    notifyOnChangeProps: [],
  });
}
