import { useTranslation } from "react-i18next";

import { NotificationSettings } from "../../../components/notifications";
import { PremiumSettings } from "../../../components/premium";
import {
  AccountSettings,
  Colophon,
  DeviceSettings,
  FamilySettings,
  TwoColumns,
} from "../../../components/settings";
import { Page } from "../../../components/ui";

export default function SettingsScreen() {
  const { t } = useTranslation("settings");
  return (
    <Page inTabs wide title={t("title")} gap="xxl">
      <TwoColumns>
        <>
          <FamilySettings />
          <PremiumSettings />
          <NotificationSettings />
        </>
        <>
          <DeviceSettings />
          <AccountSettings />
        </>
      </TwoColumns>
      <Colophon />
    </Page>
  );
}
