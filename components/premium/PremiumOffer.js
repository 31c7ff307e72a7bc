import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button, Column, Row, Words } from "../ui";
import { PurchaseNotice } from "./PurchaseNotice";

export function PremiumOffer({ offer }) {
  const { t } = useTranslation("premium");
  const { product, notice, isForSale, busyWith } = offer;
  const retry = notice === "noPrice" && { label: t("retry"), onPress: () => offer.retryPrice() };

  return (
    <Column gap="xs">
      <Column>
        {notice && <PurchaseNotice notice={notice} action={retry} />}
        {isForSale && (product || !notice) && <Price product={product} />}
        {isForSale && (
          <Button
            large
            label={t("subscribe")}
            busy={busyWith === "subscribe"}
            disabled={!offer.canSubscribe && busyWith !== "subscribe"}
            onPress={offer.subscribe}
          />
        )}
      </Column>
      <Row wrap gap="none" justify="space-evenly">
        {isForSale && (
          <Button
            variant="text"
            label={t("restore")}
            busy={busyWith === "restore"}
            disabled={!offer.canRestore}
            onPress={offer.restore}
          />
        )}
        <Button variant="text" label={t("privacy")} onPress={() => router.push("/privacy")} />
      </Row>
    </Column>
  );
}

function Price({ product }) {
  const { t } = useTranslation("premium");
  return (
    <Column gap="none" align="center">
      <Words variant="step" tone={product ? "text" : "muted"} center>
        {product ? t(`price.${product.period}`, { price: product.price }) : t("price.loading")}
      </Words>
      <Words variant="note" tone="muted" center>
        {t("price.terms")}
      </Words>
    </Column>
  );
}
