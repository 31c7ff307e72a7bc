import { HandOverButton } from "../../../components/shell";
import { Page } from "../../../components/ui";

export default function Screen() {
  return <Page inTabs title="stats" actions={<HandOverButton pill />} />;
}
