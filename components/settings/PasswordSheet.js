import { useTranslation } from "react-i18next";

import { usePasswordChange } from "../../hooks/account/usePasswordForms";
import { showToast } from "../../services/toast";
import { AccountDetails, FormSubmit, NewPasswordField, PasswordField } from "../account";
import { Sheet, Words } from "../ui";

export function PasswordSheet({ onClose }) {
  const { t } = useTranslation("account");
  return (
    <Sheet title={t("password")} onClose={onClose}>
      <AccountDetails>{(account) => <PasswordForm {...account} onDone={onClose} />}</AccountDetails>
    </Sheet>
  );
}

function PasswordForm({ email, hasPassword, providers: [provider], onDone }) {
  const { t } = useTranslation("settings");
  const task = hasPassword ? "changePassword" : "addPassword";
  const form = usePasswordChange({
    hasPassword,
    onSent() {
      showToast({ message: t(`${task}.done`) });
      onDone();
    },
  });

  return (
    <>
      <Words tone="muted">
        {t(`${task}.message`, { email, provider: provider && t(`account:provider.${provider}`) })}
      </Words>
      {hasPassword && (
        <PasswordField
          autoFocus
          label={t("changePassword.current")}
          {...form.field("currentPassword")}
          {...form.leadingTo("password")}
        />
      )}
      <NewPasswordField
        autoFocus={!hasPassword}
        label={t("account:newPassword")}
        {...form.field("password")}
      />
      <FormSubmit
        form={form}
        label={t(`${task}.action`)}
        wording={{ email_taken: t("addPassword.taken") }}
      />
    </>
  );
}
