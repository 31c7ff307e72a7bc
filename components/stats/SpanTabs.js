import { useTranslation } from "react-i18next";

import { SPAN_KINDS } from "../../domain/stats/spans";
import { Segments } from "../ui";

export function SpanTabs({ stats: { span, setKind } }) {
  const { t } = useTranslation("stats");
  const options = SPAN_KINDS.map((value) => ({ value, label: t(`span.${value}`) }));
  return (
    <Segments label={t("span.label")} options={options} value={span.kind} onChange={setKind} />
  );
}
