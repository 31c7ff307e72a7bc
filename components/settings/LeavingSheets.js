import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { useOpenFamily } from "../../context/FamilyContext";
import { useSignOut } from "../../hooks/account/useWayOut";
import { useUnsentCount } from "../../hooks/settings/useSyncStatus";
import { useIsPremium } from "../../hooks/usePlan";
import { useFamily } from "../../hooks/useRecords";
import { DeleteAccountSheet } from "../account";
import { Banner, ConfirmSheet } from "../ui";

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation("settings");
  const signOut = useSignOut();
  const count = useUnsentCount();
  return (
    <ConfirmSheet
      danger={count > 0}
      title={t("signOut.title")}
      message={t("signOut.message")}
      confirmLabel={t(count > 0 ? "signOut.anyway" : "account:signOut")}
      cancelLabel={t("signOut.stay")}
      busy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    >
      {count > 0 && (
        <Banner
          tone="danger"
          icon={CloudOff}
          title={t("sync.waiting", { count })}
          message={t("signOut.unsent", { count })}
        />
      )}
    </ConfirmSheet>
  );
}

export function LeaveForGoodSheet({ onClose }) {
  const { t } = useTranslation("account");
  const { name, ownerUid } = useFamily();
  const role = useOpenFamily().user.uid === ownerUid ? "owner" : "coParent";
  const isPremium = useIsPremium();
  return (
    <DeleteAccountSheet message={t(`deletion.${role}`, { family: name })} onClose={onClose}>
      {isPremium && <Banner emoji="👑" message={t("deletion.subscription")} />}
    </DeleteAccountSheet>
  );
}
