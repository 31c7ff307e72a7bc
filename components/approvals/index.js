export { ApproveButton } from "./ApproveButton";
export { DecisionButtons } from "./DecisionButtons";
export { ForgottenRuns } from "./ForgottenRuns";
export { PendingPurchases } from "./PendingPurchases";
export { RecentDecisions } from "./RecentDecisions";
export { RejectSheet } from "./RejectSheet";
export { SubmittedRuns } from "./SubmittedRuns";
