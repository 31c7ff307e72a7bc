import { useTranslation } from "react-i18next";

import {
  ForgottenRuns,
  PendingPurchases,
  RecentDecisions,
  RejectSheet,
  SubmittedRuns,
} from "../../../components/approvals";
import { Blank, DoubleTapGuard, Page } from "../../../components/ui";
import { useApprovals } from "../../../hooks/approvals/useApprovals";

export default function ApprovalsScreen() {
  const { t } = useTranslation("approvals");
  const { submitted, pending, forgotten, recent, waitingCount, rejecting, actions } =
    useApprovals();
  return (
    <Page inTabs wide gap="xl" title={t("title")}>
      {waitingCount === 0 && (
        <Blank
          pose="sleeping"
          compact={recent.length > 0}
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ variant: "soft", label: t("empty.action"), onPress: actions.openToday }}
        />
      )}
      <SubmittedRuns items={submitted} actions={actions} />
      <PendingPurchases items={pending} actions={actions} />
      <ForgottenRuns items={forgotten} actions={actions} />
      <RecentDecisions items={recent} actions={actions} />
      {/* When a card leaves, the next one slides under the finger. */}
      <DoubleTapGuard key={waitingCount} />
      {rejecting && <RejectSheet {...rejecting} onClose={actions.stopRejecting} />}
    </Page>
  );
}
