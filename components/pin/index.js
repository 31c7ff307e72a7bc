export { ChangePinSheet } from "./ChangePinSheet";
export { NewPin } from "./NewPin";
export { PadHeading } from "./PadHeading";
export { ParentGate } from "./ParentGate";
export { PinCheck } from "./PinCheck";
