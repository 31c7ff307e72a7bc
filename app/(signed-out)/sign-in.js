import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { AccountPage, CredentialsForm } from "../../components/account";
import { goBack } from "../../services/navigation";

export default function SignInScreen() {
  const { t } = useTranslation("account");
  return (
    <AccountPage title={t("signIn.title")} message={t("signIn.message")} onBack={goBack}>
      <CredentialsForm way="signIn" onOtherWay={() => router.replace("/register")} />
    </AccountPage>
  );
}
