import { goBack } from "../../services/navigation";
import { Page } from "../ui";

export function SettingsPage(props) {
  return <Page onBack={() => goBack("/parent/settings")} {...props} />;
}
