import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { EndedNotice, LinkLine } from "../../components/account";
import { Button, Row } from "../../components/ui";
import { WelcomePage } from "../../components/welcome";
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
      <Button large label={t("welcome.create")} onPress={() => router.push("/register")} />
      <Row wrap gap="sm">
        <Button
          grow
          variant="quiet"
          label={t("signIn.action")}
          onPress={() => router.push("/sign-in")}
        />
        <Button grow variant="quiet" label={t("join.link")} onPress={() => router.push("/join")} />
      </Row>
      {WelcomeExtra && <WelcomeExtra />}
      <LinkLine
        message={t("welcome.free")}
        label={t("privacy.title")}
        onPress={() => router.push("/privacy")}
      />
    </WelcomePage>
  );
}
