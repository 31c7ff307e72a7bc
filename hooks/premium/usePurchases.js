import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useFamilyState, useOpenFamily } from "../../context/FamilyContext";
import { useServices } from "../../context/ServicesContext";
import { useServerConfig } from "../useServerConfig";
import { isWorthRetrying, UNCLAIMED_PURCHASE, useClaimReceipt } from "./useReceipts";

/**
 * Subscribing and restoring. `obstacle` is why neither can be done now, and `outcome` is how the
 * last try ended; each names a notice in locales/.
 */
export function usePurchases() {
  const { billing } = useServices();
  const { user } = useOpenFamily();
  const isOffline = useFamilyState((state) => state.isOffline);
  const config = useServerConfig();
  const queryClient = useQueryClient();
  const claim = useClaimReceipt();

  async function redeem(receipt) {
    try {
      return (await claim(receipt)) ? "active" : "expired";
    } catch (error) {
      if (!isWorthRetrying(error)) return error.code === "receipt_in_use" ? "inUse" : "rejected";
      queryClient.invalidateQueries({ queryKey: [UNCLAIMED_PURCHASE] });
      return "unconfirmed";
    }
  }

  const attempts = {
    async subscribe() {
      const { status, receipt } = await billing.purchase(user.familyId);
      return status === "purchased" ? redeem(receipt) : status;
    },
    async restore() {
      const owned = await billing.restore();
      return owned ? redeem(owned.receipt) : "nothingToRestore";
    },
  };
  const attempt = useMutation({ mutationFn: (name) => attempts[name]() });
  const obstacle = obstacleTo({ billing, config, isOffline });

  return {
    obstacle,
    outcome: attempt.isError ? "failed" : attempt.data,
    busyWith: attempt.isPending ? attempt.variables : null,
    // Nobody is asked to pay before the server has said that it can honour the receipt.
    canTry: Boolean(config) && !obstacle && !attempt.isPending,
    subscribe: () => attempt.mutate("subscribe"),
    restore: () => attempt.mutate("restore"),
  };
}

function obstacleTo({ billing, config, isOffline }) {
  if (!billing) return "notInBuild";
  if (config && !config.billing.includes(billing.store)) return "notOnServer";
  return isOffline ? "offline" : null;
}
