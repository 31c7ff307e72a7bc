import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { AccountPage, CredentialsForm } from "../../components/account";
import { goBack } from "../../services/navigation";

export default function RegisterScreen() {
  const { t } = useTranslation("account");
  return (
    <AccountPage title={t("register.title")} message={t("register.message")} onBack={goBack}>
      <CredentialsForm way="register" onOtherWay={() => router.replace("/sign-in")} />
    </AccountPage>
  );
}
