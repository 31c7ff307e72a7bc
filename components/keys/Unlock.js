import KeyRound from "lucide-react-native/icons/key-round";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useTranslation } from "react-i18next";

import { useUnlock } from "../../hooks/diary/useUnlock";
import { Field, TextField } from "../fields";
import { Button } from "../ui";
import { KeyCard } from "./KeyCard";
import { ScanSheet } from "./ScanSheet";

export function Unlock({ hasCurrentKey }) {
  const { t } = useTranslation("diary");
  const unlock = useUnlock();
  return (
    <KeyCard
      icon={KeyRound}
      title={t(hasCurrentKey ? "unlock.olderTitle" : "unlock.title")}
      message={t(hasCurrentKey ? "unlock.olderMessage" : "unlock.message")}
    >
      <Button icon={ScanLine} label={t("unlock.scan")} onPress={() => unlock.setScanning(true)} />
      <Field
        control={unlock.control}
        name="code"
        as={TextField}
        label={t("unlock.code")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
        onChange={unlock.clearFailure}
        onSubmitEditing={unlock.submit}
        {...(unlock.failure && { error: unlock.failure })}
      />
      <Button
        variant="soft"
        label={t("unlock.submit")}
        busy={unlock.isBusy}
        onPress={unlock.submit}
      />
      {unlock.isScanning && (
        <ScanSheet onScan={unlock.takeScan} onClose={() => unlock.setScanning(false)} />
      )}
    </KeyCard>
  );
}
