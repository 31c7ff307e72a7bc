export { PaywallLayout } from "./PaywallLayout";
export { PaywallPitch } from "./PaywallPitch";
export { PlanComparison } from "./PlanComparison";
export { PremiumOffer } from "./PremiumOffer";
export { PremiumSettings } from "./PremiumSettings";
export { ReadOnlyNotice } from "./ReadOnlyNotice";
