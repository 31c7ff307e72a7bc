export { CrashScreen } from "./CrashScreen";
export { FamilyGate } from "./FamilyGate";
export { FamilyTasks } from "./FamilyTasks";
export { HandOverButton } from "./HandOverButton";
export { FamilyStack, FamilyTabs } from "./Navigators";
export { NotFound } from "./NotFound";
export { OfflineChip } from "./OfflineChip";
export { Startup } from "./Startup";
export { Wordmark } from "./Wordmark";
