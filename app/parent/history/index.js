import { useTranslation } from "react-i18next";

import { ChildChips, HistoryFeed } from "../../../components/history";
import { NotFound } from "../../../components/shell";
import { Page } from "../../../components/ui";
import { useHistory } from "../../../hooks/stats/useHistory";
import { goBack } from "../../../services/navigation";

export default function HistoryScreen() {
  const { t } = useTranslation("stats");
  const { choice, feed, search } = useHistory();
  if (!choice.child) return <NotFound />;

  return (
    <Page
      wide
      scroll={false}
      title={t("history.title")}
      onBack={() => goBack("/parent/stats")}
      actions={<ChildChips choice={choice} />}
    >
      <HistoryFeed feed={feed} search={search} />
    </Page>
  );
}
