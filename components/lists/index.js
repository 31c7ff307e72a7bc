export { ShowMore } from "./ShowMore";
export { Steady } from "./Steady";
