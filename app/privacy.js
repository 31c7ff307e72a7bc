import { useTranslation } from "react-i18next";

import { PrivacyFacts } from "../components/account";
import { Page } from "../components/ui";
import { goBack } from "../services/navigation";

export default function PrivacyScreen() {
  const { t } = useTranslation("account");
  return (
    <Page title={t("privacy.title")} onBack={goBack} gap="xl">
      <PrivacyFacts />
    </Page>
  );
}
