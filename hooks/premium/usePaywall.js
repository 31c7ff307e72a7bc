import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../context/ServicesContext";
import { goBack } from "../../services/navigation";
import { settlePaywall } from "../../services/paywall";
import { showToast } from "../../services/toast";
import { usePremiumStanding } from "./usePremiumStanding";
import { usePurchases } from "./usePurchases";

const ALREADY_PAYING = ["active", "pending", "unconfirmed"];

export function usePaywall() {
  const { reason } = useLocalSearchParams();
  const { billing } = useServices();
  const { standing, endsOn } = usePremiumStanding();
  const { obstacle, outcome, canTry, busyWith, subscribe, restore } = usePurchases();
  const product = useQuery({
    queryKey: ["premiumProduct"],
    queryFn: () => billing.getProduct(),
    enabled: !obstacle,
    retry: false,
  });
  useLeaveOncePremium(standing === "premium");

  return {
    reason,
    lapsedOn: standing === "lapsed" ? endsOn : null,
    close,
    offer: {
      product: product.data,
      notice: noticeOf({ obstacle, outcome, hasNoPrice: product.isLoadingError }),
      isForSale: !obstacle || obstacle === "offline",
      canSubscribe: canTry && Boolean(product.data) && !ALREADY_PAYING.includes(outcome),
      canRestore: canTry,
      busyWith,
      subscribe,
      restore,
      retryPrice: product.refetch,
    },
  };
}

function noticeOf({ obstacle, outcome, hasNoPrice }) {
  // Someone who has just paid needs to hear of that, more than of the connection.
  if (ALREADY_PAYING.includes(outcome)) return outcome;
  return obstacle ?? outcome ?? (hasNoPrice ? "noPrice" : null);
}

function useLeaveOncePremium(isPremium) {
  const { t } = useTranslation("premium");
  const hasSubscribed = useRef(false);

  useEffect(() => {
    if (!isPremium || hasSubscribed.current) return;
    hasSubscribed.current = true;
    showToast({ message: t("welcome") });
    close();
  }, [isPremium, t]);

  // Only once this screen has gone, so that whatever the parent was doing does not open beneath it.
  useEffect(() => () => settlePaywall(hasSubscribed.current), []);
}

function close() {
  goBack("/parent");
}
