import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes } from "../../design";
import { useSecretCheck } from "../../hooks/diary/useSecretCheck";
import { useChild } from "../../hooks/useChild";
import { useLayout } from "../../hooks/useLayout";
import { BackButton, openPicker } from "../child";
import { PadHeading, PinCheck } from "../pin";
import { Avatar, Button, Column, LiveWords, Page, RoundButton } from "../ui";
import { PicturePad } from "./PicturePad";

export function SecretScreen({ onPass }) {
  const { t } = useTranslation("diary");
  const child = useChild();
  const { isShort, isNarrow, isLargeText } = useLayout();
  const { check, pass, wasWrong, isResting } = useSecretCheck(child, onPass);
  const [isAskingPin, setAskingPin] = useState(false);

  const header = (
    <>
      <Avatar child={child} size={isShort || isNarrow ? 64 : 112} />
      <PadHeading title={t(isAskingPin ? "secret.letIn" : "secret.hello", { name: child.name })} />
    </>
  );

  if (isAskingPin) {
    return (
      <Page onBack={() => setAskingPin(false)}>
        <Column justify="center" style={styles.centred}>
          <PinCheck header={header} onPass={pass} />
        </Column>
      </Page>
    );
  }

  const message = wasWrong ? "secret.wrong" : "secret.ask";
  const help = { icon: Lock, label: t("secret.forgot"), onPress: () => setAskingPin(true) };
  return (
    <Page
      wide
      leading={<BackButton onPress={openPicker} />}
      actions={
        isNarrow && isLargeText ? (
          <RoundButton size="child" {...help} />
        ) : (
          <Button pill variant="quiet" {...help} />
        )
      }
    >
      <Column justify="center" style={styles.centred}>
        <PicturePad
          masked
          disabled={isResting}
          onEnter={check}
          header={
            <>
              {header}
              <LiveWords variant="lead" tone="muted" center>
                {t(isResting ? "secret.rest" : message)}
              </LiveWords>
            </>
          }
        />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignSelf: "center", width: "100%", maxWidth: sizes.form },
});
