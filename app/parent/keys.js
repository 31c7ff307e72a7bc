import { useTranslation } from "react-i18next";

import { KeyPending, KeySharing, KeyStatus, NewKey, Unlock } from "../../components/keys";
import { Page } from "../../components/ui";
import { useKeysPage } from "../../hooks/diary/useKeysPage";
import { goBack } from "../../services/navigation";

export default function DiaryKeyScreen() {
  const { t } = useTranslation("diary");
  const { status, isSettled, hasCurrentKey, hasAnyKey, lacksAKey } = useKeysPage();
  return (
    <Page title={t("keys.title")} onBack={() => goBack("/parent/settings")}>
      {isSettled ? (
        <>
          <KeyStatus status={status} />
          {lacksAKey && <Unlock hasCurrentKey={hasCurrentKey} />}
          {hasAnyKey && <KeySharing hasCurrentKey={hasCurrentKey} lacksAKey={lacksAKey} />}
          {!hasCurrentKey && <NewKey />}
        </>
      ) : (
        <KeyPending />
      )}
    </Page>
  );
}
