import Check from "lucide-react-native/icons/check";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import QrCode from "lucide-react-native/icons/qr-code";
import TabletSmartphone from "lucide-react-native/icons/tablet-smartphone";
import { useTranslation } from "react-i18next";

import { dayOf } from "../../domain/days";
import { useKeySharing } from "../../hooks/diary/useKeySharing";
import { useFamily } from "../../hooks/useRecords";
import { formatDay } from "../../utils/format";
import { Button, ConfirmSheet, Pill } from "../ui";
import { DeviceCodeSheet, RecoveryCodeSheet } from "./CodeSheets";
import { KeyCard } from "./KeyCard";

export function KeySharing({ hasCurrentKey, lacksAKey }) {
  const { t } = useTranslation("diary");
  const sharing = useKeySharing();
  const { shown, making, recovery, make, hide } = sharing;

  return (
    <>
      <KeyCard
        icon={TabletSmartphone}
        title={t("device.title")}
        message={t(hasCurrentKey ? "device.message" : "device.olderKeys")}
      >
        <Button
          variant={hasCurrentKey ? "primary" : "quiet"}
          icon={QrCode}
          label={t("device.action")}
          busy={making === "device"}
          onPress={() => make("device")}
        />
      </KeyCard>
      {hasCurrentKey && (
        <KeyCard
          icon={LifeBuoy}
          title={t("recovery.title")}
          message={t("recovery.message")}
          badge={<RecoveryBadge {...recovery} />}
        >
          <Button
            variant="soft"
            label={t(recovery.createdAt ? "recovery.replace" : "recovery.make")}
            busy={making === "recovery"}
            onPress={sharing.askForRecovery}
          />
        </KeyCard>
      )}
      <ConfirmSheet
        danger={lacksAKey}
        visible={sharing.isAskingToReplace}
        title={t("recovery.replaceTitle")}
        message={t(lacksAKey ? "recovery.replaceRisk" : "recovery.replaceMessage")}
        confirmLabel={t("recovery.replaceConfirm")}
        onConfirm={() => make("recovery")}
        onClose={sharing.keepRecovery}
      />
      {shown?.kind === "device" && (
        <DeviceCodeSheet {...shown} onRenew={() => make("device")} onClose={hide} />
      )}
      {shown?.kind === "recovery" && <RecoveryCodeSheet code={shown.code} onClose={hide} />}
    </>
  );
}

function RecoveryBadge({ createdAt, isMissing, isOutdated }) {
  const { t } = useTranslation("diary");
  const { timeZone } = useFamily();
  if (isMissing) return <Pill tone="coin" label={t("recovery.missing")} />;
  if (isOutdated) return <Pill tone="coin" label={t("recovery.outdated")} />;
  if (!createdAt) return null;
  const day = formatDay(dayOf(createdAt, timeZone), "dated");
  return <Pill tone="good" icon={Check} label={day} />;
}
