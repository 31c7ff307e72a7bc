import { useTranslation } from "react-i18next";

import { AccountPage, PasswordReset } from "../../components/account";
import { useTypedEmail } from "../../hooks/account/useTypedEmail";
import { goBack } from "../../services/navigation";

export default function ForgotPasswordScreen() {
  const { t } = useTranslation("account");
  return (
    <AccountPage pose="thinking" title={t("reset.title")} onBack={() => goBack("/sign-in")}>
      <PasswordReset email={useTypedEmail()} />
    </AccountPage>
  );
}
