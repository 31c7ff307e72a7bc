import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { EndedNotice, LinkLine } from "../../components/account";
import { WaysIn, WelcomePage } from "../../components/welcome";
import { useServices } from "../../context/ServicesContext";
import { useServerConfig } from "../../hooks/useServerConfig";

export default function WelcomeScreen() {
  const { t } = useTranslation("account");
  const { WelcomeExtra } = useServices();
  // Asked for now, so that the next screen opens with its Apple and Google buttons in place.
  useServerConfig();

  return (
    <WelcomePage>
      <EndedNotice />
      <WaysIn />
      {WelcomeExtra && <WelcomeExtra />}
      <LinkLine
        message={t("welcome.free")}
        label={t("privacy.title")}
        onPress={() => router.push("/privacy")}
      />
    </WelcomePage>
  );
}
