export { ScenePanel } from "./ScenePanel";
export { WelcomePage } from "./WelcomePage";
