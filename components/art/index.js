export { Coin } from "./Coin";
export { Drawing } from "./Drawing";
export { Logo } from "./Logo";
export { Wren } from "./Wren";
