import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSession } from "../../context/DeviceContext";
import { themedStyles } from "../../context/ThemeContext";
import { useCredentials } from "../../hooks/account/useCredentials";
import { useProviders } from "../../hooks/account/useProviders";
import { useTypedEmail } from "../../hooks/account/useTypedEmail";
import { useServerConfig } from "../../hooks/useServerConfig";
import { Button, Column, Row, Words } from "../ui";
import { EmailField, FormSubmit, NewPasswordField, PasswordField } from "./FormParts";
import { LinkLine } from "./LinkLine";
import { ProviderButtons } from "./ProviderButtons";

/** Apple, Google, or an e-mail and password. `way` is "register" or "signIn". */
export function CredentialsForm({ way, onOtherWay }) {
  const { t } = useTranslation("account");
  const session = useSession();
  const providers = useProviders();
  const form = useCredentials(way, { email: useTypedEmail() });
  const canReset = useServerConfig()?.passwordReset && way === "signIn";
  const Password = way === "register" ? NewPasswordField : PasswordField;

  function takingEmailAlong(leave) {
    useTypedEmail.setState(form.getValues("email"));
    leave();
  }

  return (
    <>
      {providers.length > 0 && (
        <>
          <ProviderButtons
            providers={providers}
            send={(name, credential) => session.signIn(`/auth/${name}`, credential)}
          />
          <Divider label={t("orEmail")} />
        </>
      )}
      <EmailField
        autoFocus={providers.length === 0}
        {...form.field("email")}
        {...form.leadingTo("password")}
      />
      <Password {...form.field("password")} />
      <FormSubmit form={form} label={t(`${way}.action`)} />
      <Column gap="none" align="center">
        {canReset && (
          <Button
            variant="text"
            label={t("reset.link")}
            onPress={() => takingEmailAlong(() => router.push("/forgot-password"))}
          />
        )}
        <LinkLine
          message={t(`${way}.otherWay`)}
          label={t(`${way}.otherWayLink`)}
          onPress={() => takingEmailAlong(onOtherWay)}
        />
      </Column>
    </>
  );
}

function Divider({ label }) {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.rule} />
      <Words variant="note" tone="muted">
        {label}
      </Words>
      <View style={styles.rule} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
}));
