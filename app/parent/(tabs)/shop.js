import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { PuzzleShelf } from "../../../components/puzzleEditor";
import { RewardShelf, WaitingRewards } from "../../../components/shop";
import { Button, Grid, Page } from "../../../components/ui";
import { useRewardShelf } from "../../../hooks/shop/useRewardShelf";

export default function ShopScreen() {
  const { t } = useTranslation("shop");
  const shelf = useRewardShelf();
  return (
    <Page
      wide
      inTabs
      title={t("title")}
      actions={<Button pill icon={Plus} label={t("addReward")} onPress={shelf.add} />}
    >
      <WaitingRewards count={shelf.waitingCount} onPress={shelf.openApprovals} />
      <Grid minWidth={340} maxColumns={2} gap="xxl">
        <RewardShelf shelf={shelf} />
        <PuzzleShelf />
      </Grid>
    </Page>
  );
}
