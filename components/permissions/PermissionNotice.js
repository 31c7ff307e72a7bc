import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useTranslation } from "react-i18next";

import { openSystemSettings } from "../../services/systemSettings";
import { Banner } from "../ui";

/** Says why a refused permission is needed, and leads to where it can be given. */
export function PermissionNotice({ message, ...banner }) {
  const { t } = useTranslation("puzzles");
  const way = openSystemSettings
    ? { message, action: { label: t("permission.openSettings"), onPress: openSystemSettings } }
    : { message: t("permission.inBrowser", { message }) };
  return <Banner icon={ShieldAlert} {...way} {...banner} />;
}
