import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { spanAfter, spanBefore } from "../../domain/stats/spans";
import { RoundButton, Row } from "../ui";

export function SpanArrows({ view, span, moveTo }) {
  const { t } = useTranslation("stats");

  function arrow(icon, direction, target) {
    return (
      <RoundButton
        repeatable
        icon={icon}
        label={t(`span.${direction}.${span.kind}`)}
        disabled={!target}
        onPress={() => moveTo(target.to)}
      />
    );
  }

  return (
    <Row gap="none" style={styles.arrows}>
      {arrow(ChevronLeft, "previous", spanBefore(view, span))}
      {arrow(ChevronRight, "next", spanAfter(view, span))}
    </Row>
  );
}

const styles = StyleSheet.create({ arrows: { marginVertical: -space.md, marginEnd: -space.md } });
