export { BreakForm } from "./BreakForm";
export { BreakList } from "./BreakList";
