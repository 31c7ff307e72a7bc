import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSystemBack } from "../../hooks/account/useSystemBack";
import { goBack } from "../../services/navigation";
import { AccountPage } from "./AccountPage";
import { CredentialsForm } from "./CredentialsForm";
import { CodeField, FormSubmit } from "./FormParts";

export function InviteCodeStep({ form }) {
  const { t } = useTranslation("account");
  return (
    <AccountPage title={t("join.title")} message={t("join.message")} onBack={goBack}>
      <CodeField label={t("join.code")} enterKeyHint="go" {...form.field("code")} />
      <FormSubmit form={form} label={t("join.action")} />
    </AccountPage>
  );
}

export function JoinAccountStep({ onBack }) {
  const { t } = useTranslation("account");
  const [hasAccount, setHasAccount] = useState(false);
  useSystemBack(onBack);
  const way = hasAccount ? "signIn" : "register";
  return (
    <AccountPage title={t(`${way}.title`)} message={t("join.ownAccount")} onBack={onBack}>
      <CredentialsForm key={way} way={way} onOtherWay={() => setHasAccount(!hasAccount)} />
    </AccountPage>
  );
}
