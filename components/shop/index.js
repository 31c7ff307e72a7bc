export { Checkout } from "./Checkout";
export { PriceField } from "./PriceField";
export { RewardEditor } from "./RewardEditor";
export { RewardGrid } from "./RewardGrid";
export { RewardShelf } from "./RewardShelf";
export { SavingGoal } from "./SavingGoal";
export { Tickets } from "./Tickets";
export { WaitingRewards } from "./WaitingRewards";
