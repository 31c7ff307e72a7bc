export { ChildDays } from "./ChildDays";
export { Shortcuts } from "./Shortcuts";
