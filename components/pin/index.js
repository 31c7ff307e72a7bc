export { ChangePinSheet } from "./ChangePinSheet";
export { NewPin } from "./NewPin";
export { ParentGate } from "./ParentGate";
export { PinCheck } from "./PinCheck";
