import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";

import { usePermission } from "../../hooks/notifications/usePermission";
import { Banner } from "../ui";

/** Says why this device cannot ring, and how to let it. */
export function PermissionBanner(props) {
  const { t } = useTranslation("reminders");
  const { status, ask, openSettings } = usePermission();

  if (status === "undetermined") {
    return (
      <Banner
        tone="good"
        icon={BellRing}
        title={t("invite.title")}
        message={t("invite.message")}
        action={{ label: t("invite.action"), onPress: () => ask() }}
        {...props}
      />
    );
  }
  if (status !== "denied") return null;
  return (
    <Banner
      icon={BellOff}
      title={t("denied.title")}
      message={t(openSettings ? "denied.message" : "denied.messageInBrowser")}
      action={openSettings && { label: t("denied.action"), onPress: openSettings }}
      {...props}
    />
  );
}
