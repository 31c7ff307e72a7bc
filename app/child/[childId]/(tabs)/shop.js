import { useTranslation } from "react-i18next";

import { ChildPage } from "../../../../components/child";
import { Checkout, RewardGrid, Tickets } from "../../../../components/shop";
import { useChildShop } from "../../../../hooks/shop/useChildShop";

export default function ChildShopScreen() {
  const { t } = useTranslation("shop");
  const { childId, rewards, chosen, choose, saveFor } = useChildShop();
  return (
    <ChildPage title={t("title")}>
      <Tickets childId={childId} />
      <RewardGrid rewards={rewards} onBuy={choose} onSaveFor={saveFor} />
      {chosen && <Checkout childId={childId} reward={chosen} onClose={() => choose(null)} />}
    </ChildPage>
  );
}
