import { useTranslation } from "react-i18next";

import { ChildPage } from "../../../components/child";
import { CoinStory } from "../../../components/history";
import { useCoinStory } from "../../../hooks/stats/useCoinStory";
import { goBack } from "../../../services/navigation";

export default function CoinsScreen() {
  const { t } = useTranslation("stats");
  const { feed, sum } = useCoinStory();
  return (
    <ChildPage
      scroll={false}
      title={t("story.title")}
      onBack={() => goBack(`/child/${feed.view.childId}`)}
    >
      <CoinStory feed={feed} sum={sum} />
    </ChildPage>
  );
}
