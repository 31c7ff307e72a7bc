export { AfterFirstPaint } from "./AfterFirstPaint";
export { ShowMore } from "./ShowMore";
