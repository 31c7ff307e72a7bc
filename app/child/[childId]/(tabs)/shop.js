import { useTranslation } from "react-i18next";

import { ChildPage } from "../../../../components/child";
import { Checkout, RewardGrid, Tickets } from "../../../../components/shop";
import { useChildShop } from "../../../../hooks/shop/useChildShop";

export default function ChildShop() {
  const { t } = useTranslation("shop");
  const { child, rewards, checkout, ask, buy, saveFor, leaveCheckout } = useChildShop();
  return (
    <ChildPage title={t("title")}>
      <Tickets childId={child.id} />
      <RewardGrid child={child} rewards={rewards} onBuy={ask} onSaveFor={saveFor} />
      {checkout && (
        <Checkout {...checkout} balance={child.coinBalance} onBuy={buy} onClose={leaveCheckout} />
      )}
    </ChildPage>
  );
}
