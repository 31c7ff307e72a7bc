import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCredentials, useResetCodeRequest } from "../../hooks/account/useCredentials";
import { Banner, Words } from "../ui";
import { CodeField, EmailField, FormSubmit, NewPasswordField } from "./FormParts";
import { LinkLine } from "./LinkLine";

/** Mails a code, then trades it for a new password. With `isOwn`, the address cannot be changed. */
export function PasswordReset({ email, isOwn, onReset }) {
  const { t } = useTranslation("account");
  const [sentTo, setSentTo] = useState(null);
  const form = useResetCodeRequest({ email, onSent: (values) => setSentTo(values.email) });

  if (sentTo) return <CodeEntry email={sentTo} onReset={onReset} onAgain={() => setSentTo(null)} />;
  return (
    <>
      <Words tone="muted" center={!isOwn}>
        {t(isOwn ? "reset.ownMessage" : "reset.message", { email })}
      </Words>
      {!isOwn && <EmailField autoFocus enterKeyHint="send" {...form.field("email")} />}
      <FormSubmit form={form} label={t("reset.send")} />
    </>
  );
}

function CodeEntry({ email, onReset, onAgain }) {
  const { t } = useTranslation("account");
  const form = useCredentials("reset", { email, onSent: onReset });
  return (
    <>
      <Banner role="status" tone="good" emoji="📬" message={t("reset.sent", { email })} />
      <CodeField label={t("reset.code")} {...form.field("code")} {...form.leadingTo("password")} />
      <NewPasswordField label={t("newPassword")} {...form.field("password")} />
      <FormSubmit form={form} label={t("reset.action")} />
      <LinkLine message={t("reset.nothingCame")} label={t("reset.again")} onPress={onAgain} />
    </>
  );
}
