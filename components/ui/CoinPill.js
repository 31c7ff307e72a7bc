import { useTranslation } from "react-i18next";

import { formatNumber, formatSigned } from "../../utils/format";
import { Coin } from "../art";
import { Pill, PILL_SIZES } from "./Pill";

export function CoinPill({ amount, signed, size = "small", ...rest }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={signed ? formatSigned(amount) : formatNumber(amount)}
      spoken={t("coins", { count: amount })}
      leading={<Coin size={PILL_SIZES[size].picture} />}
      tone={size === "large" ? "card" : "coin"}
      size={size}
      {...rest}
    />
  );
}
