import { Page } from "../../components/ui";
import { useServices } from "../../context/ServicesContext";

export default function Screen() {
  const { WelcomeExtra } = useServices();
  return <Page title="Pennywren">{WelcomeExtra && <WelcomeExtra />}</Page>;
}
