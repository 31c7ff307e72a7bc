import { router } from "expo-router";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";

import { useFamilyState } from "../../context/FamilyContext";
import { useKeys } from "../../hooks/diary/useKeys";
import { useRecovery } from "../../hooks/diary/useRecovery";
import { useFamily } from "../../hooks/useRecords";
import { useRemembered } from "../../hooks/useRemembered";
import { Banner } from "../ui";

/** Offers a recovery code from the family's first entry on, once for each key. */
export function RecoveryBanner() {
  const { keyVersion } = useFamily();
  const hasEntries = useFamilyState(({ tables }) => tables.entries.size > 0);
  const [declinedVersion, decline] = useRemembered("recovery-declined");
  if (!hasEntries || declinedVersion === keyVersion) return null;
  return <Offer onDecline={() => decline(keyVersion)} />;
}

function Offer({ onDecline }) {
  const { t } = useTranslation("diary");
  const { status } = useKeys();
  const { isMissing, isOutdated } = useRecovery();
  if (status !== "ready" || !(isMissing || isOutdated)) return null;
  return (
    <Banner
      icon={LifeBuoy}
      title={t("recovery.offerTitle")}
      message={t("recovery.offerMessage")}
      action={{ label: t("recovery.offerAction"), onPress: () => router.push("/parent/keys") }}
      onDismiss={onDecline}
    />
  );
}
