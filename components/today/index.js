export { ChildDays } from "./ChildDays";
export { QuickStart } from "./QuickStart";
export { Shortcuts } from "./Shortcuts";
