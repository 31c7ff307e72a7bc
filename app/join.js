import { Page } from "../components/ui";

export default function Screen() {
  return <Page title="join" />;
}
