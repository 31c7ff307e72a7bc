import { ChildPage } from "../../../../components/child";

export default function Screen() {
  return <ChildPage title="diary" />;
}
