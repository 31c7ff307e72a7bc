export { ChildStep } from "./ChildStep";
export { NameStep } from "./NameStep";
export { PinStep } from "./PinStep";
