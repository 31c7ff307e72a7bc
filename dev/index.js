import { registerRootComponent } from "expo";

import { App } from "../App";
import { createServices } from "../services";
import { DemoButton } from "./DemoButton";
import { createFakeSignInProviders } from "./fakeSignInProviders";
import { createOutsideStandIns } from "./outsideStandIns";

const services = {
  ...createServices(),
  ...createOutsideStandIns(),
  signInProviders: createFakeSignInProviders(),
  WelcomeExtra: DemoButton,
};

registerRootComponent(() => <App services={services} />);
