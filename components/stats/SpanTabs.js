import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPAN_KINDS } from "../../domain/stats/spans";
import { Segments } from "../ui";

export const SpanTabs = memo(function SpanTabs({ kind, onChange }) {
  const { t } = useTranslation("stats");
  const options = SPAN_KINDS.map((value) => ({ value, label: t(`span.${value}`) }));
  return (
    <Segments
      label={t("span.label")}
      options={options}
      value={kind}
      onChange={onChange}
      style={styles.tabs}
    />
  );
});

const styles = StyleSheet.create({ tabs: { minWidth: 288 } });
