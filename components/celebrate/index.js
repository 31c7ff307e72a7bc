export { Burst } from "./Burst";
export { Confetti } from "./Confetti";
export { Moving } from "./Moving";
export { Sprinkles } from "./Sprinkles";
