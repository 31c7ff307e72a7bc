import {
  PaywallLayout,
  PaywallPitch,
  PlanComparison,
  PremiumOffer,
} from "../../components/premium";
import { usePaywall } from "../../hooks/premium/usePaywall";

export default function PaywallScreen() {
  const { reason, lapsedOn, offer, close } = usePaywall();
  return (
    <PaywallLayout offer={<PremiumOffer offer={offer} />} onClose={close}>
      <PaywallPitch reason={reason} lapsedOn={lapsedOn} />
      <PlanComparison reason={reason} />
    </PaywallLayout>
  );
}
