import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/DeviceContext";
import { usePasswordProof } from "../../hooks/account/usePasswordForms";
import { useProviders } from "../../hooks/account/useProviders";
import { useServerConfig } from "../../hooks/useServerConfig";
import { Button, Words } from "../ui";
import { AccountDetails } from "./AccountDetails";
import { FormSubmit, PasswordField } from "./FormParts";
import { PasswordReset } from "./PasswordReset";
import { ProviderButtons } from "./ProviderButtons";

// A child may be holding the device. Password managers leave a one-time code's field alone, where
// most ignore "off".
const NO_AUTOFILL = { autoComplete: "one-time-code", importantForAutofill: "no" };

/**
 * Has the signed-in parent prove the account again. A password comes first wherever there is one:
 * a phone that is signed in to Google hands out its token for a tap.
 */
export function AccountProof({ onProved }) {
  return (
    <AccountDetails>
      {({ email, hasPassword, providers }) =>
        hasPassword ? (
          <PasswordProof email={email} onProved={onProved} />
        ) : (
          <ProviderProof name={providers[0]} onProved={onProved} />
        )
      }
    </AccountDetails>
  );
}

function PasswordProof({ email, onProved }) {
  const { t } = useTranslation("account");
  const form = usePasswordProof(onProved);
  const canReset = useServerConfig()?.passwordReset;
  const [isResetting, setResetting] = useState(false);

  if (isResetting) return <PasswordReset isOwn email={email} onReset={onProved} />;
  return (
    <>
      <Words tone="muted">{t("proof.password", { email })}</Words>
      <PasswordField autoFocus {...NO_AUTOFILL} {...form.field("password")} />
      <FormSubmit form={form} label={t("continue")} />
      {canReset && (
        <Button variant="text" label={t("reset.link")} onPress={() => setResetting(true)} />
      )}
    </>
  );
}

function ProviderProof({ name, onProved }) {
  const { t } = useTranslation("account");
  const { api } = useSession();
  const providers = useProviders().filter((provider) => provider.name === name);
  const message = providers.length > 0 ? "proof.provider" : "proof.providerElsewhere";

  async function verify(provider, credential) {
    await api.post("/account/verify", { provider, ...credential });
    onProved();
  }

  return (
    <>
      <Words tone="muted">{t(message, { provider: t(`provider.${name}`) })}</Words>
      <ProviderButtons providers={providers} send={verify} />
    </>
  );
}
