import { useTranslation } from "react-i18next";

import { LIMITS } from "../../domain/limits";
import { price } from "../../domain/schemas/fields";
import { daysToEarn } from "../../domain/shop";
import { useEarnings } from "../../hooks/shop/useEarnings";
import { Stepper } from "../fields";
import { Column, Pill, Row } from "../ui";

/** A price, with how long it takes to earn: for each child, when they differ. */
export function PriceField(field) {
  const { t } = useTranslation("shop");
  const { earnings, describeEffort } = useEarnings();
  const isPrice = price.safeParse(field.value).success;
  const days = earnings.map((earner) => daysToEarn(field.value, earner));

  return (
    <Column gap="sm">
      <Stepper
        {...field}
        label={t("editor.price")}
        min={1}
        max={LIMITS.price}
        hint={isPrice && (describeEffort(field.value) ?? t("effort.unknown"))}
      />
      {isPrice && new Set(days).size > 1 && (
        <Row wrap gap="sm">
          {earnings.map(({ child }, index) => (
            <Pill
              key={child.id}
              emoji={child.avatar}
              label={t("effort.child", {
                name: child.name,
                days: t("days", { count: days[index] }),
              })}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
