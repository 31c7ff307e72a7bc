export { SecretField } from "./SecretField";
export { SecretGate } from "./SecretGate";
