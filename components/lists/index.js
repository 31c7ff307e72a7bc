export { ShowMore } from "./ShowMore";
