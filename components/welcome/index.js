export { ScenePanel } from "./ScenePanel";
export { WaysIn } from "./WaysIn";
export { WelcomePage } from "./WelcomePage";
