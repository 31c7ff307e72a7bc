import Timer from "lucide-react-native/icons/timer";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useOpenFamily } from "../../context/FamilyContext";
import { formatCountdown } from "../../utils/format";
import { Blank, Button, Pill, Sheet, Words } from "../ui";
import { KeyCode } from "./KeyCode";

export function DeviceCodeSheet({ code, expiresAt, onRenew, onClose }) {
  const { t } = useTranslation("diary");
  const seconds = useSecondsUntil(expiresAt);
  return (
    <Sheet title={t("device.title")} onClose={onClose}>
      {seconds > 0 ? (
        <>
          <Words tone="muted">{t("device.steps")}</Words>
          <KeyCode code={code}>
            <Pill icon={Timer} label={t("device.timeLeft", { time: formatCountdown(seconds) })} />
          </KeyCode>
          <Button large label={t("done")} onPress={onClose} />
        </>
      ) : (
        <Blank
          compact
          level={3}
          pose="sleeping"
          title={t("device.expired")}
          action={{ label: t("device.renew"), onPress: onRenew }}
        />
      )}
    </Sheet>
  );
}

export function RecoveryCodeSheet({ code, onClose }) {
  const { t } = useTranslation("diary");
  return (
    <Sheet title={t("recovery.yours")} onClose={onClose}>
      <Words tone="muted">{t("recovery.steps")}</Words>
      <KeyCode code={code} />
      <Button large label={t("recovery.kept")} onPress={onClose} />
    </Sheet>
  );
}

function useSecondsUntil(instant) {
  const { now } = useOpenFamily();
  const [time, setTime] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setTime(now()), 1000);
    return () => clearInterval(timer);
  }, [now]);
  return Math.floor((Date.parse(instant) - Date.parse(time)) / 1000);
}
