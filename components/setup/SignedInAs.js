import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useUser } from "../../context/DeviceContext";
import { useSignOut } from "../../hooks/account/useWayOut";
import { DeleteAccountSheet } from "../account";
import { Button, Column, Row, Words } from "../ui";

/** An account with no family has no Settings, so its two ways out are here. */
export function SignedInAs() {
  const { t } = useTranslation("account");
  const email = useUser()?.email;
  const signOut = useSignOut();
  const [isDeleting, setDeleting] = useState(false);

  return (
    <Column gap="none" align="center">
      {email ? (
        <Words variant="note" tone="muted" center>
          {t("signedInAs", { email })}
        </Words>
      ) : null}
      <Row wrap justify="center">
        <Button variant="text" label={t("signOut")} onPress={() => signOut.mutate()} />
        <Button variant="text" label={t("deletion.link")} onPress={() => setDeleting(true)} />
      </Row>
      {isDeleting && (
        <DeleteAccountSheet message={t("deletion.alone")} onClose={() => setDeleting(false)} />
      )}
    </Column>
  );
}
