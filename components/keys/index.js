export { KeyPending } from "./KeyPending";
export { KeySharing } from "./KeySharing";
export { KeyStatus } from "./KeyStatus";
export { NewKey } from "./NewKey";
export { RecoveryBanner } from "./RecoveryBanner";
export { Unlock } from "./Unlock";
