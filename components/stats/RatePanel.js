import Equal from "lucide-react-native/icons/equal";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { formatDay } from "../../utils/format";
import {
  describeRate,
  formatRate,
  labelPart,
  nameBefore,
  nameSpan,
  readPart,
} from "../../utils/statsWords";
import { BarChart } from "../charts";
import { unlockHistory } from "../history";
import { Column, Icon, Row, Words } from "../ui";
import { Panel } from "./Panel";
import { SpanArrows } from "./SpanArrows";

export const RATE_TONES = { up: "chart", chosen: "primary" };

// "100%" in the hero's type.
const WIDEST_HERO = 150;

// A dip is said plainly, and never in red.
const TRENDS = {
  1: { name: "up", icon: TrendingUp, tone: "primary" },
  0: { name: "level", icon: Equal, tone: "muted" },
  [-1]: { name: "down", icon: TrendingDown, tone: "muted" },
};

export function RatePanel({ stats: { view, span, overview, moveTo } }) {
  const { t } = useTranslation("stats");
  const { width, isRoomy, fontScale } = useLayout();
  const { total, parts, before } = overview;
  const title = nameSpan(span, view.today);
  const heroFits = width - 4 * space.lg >= WIDEST_HERO * fontScale;

  const columns = parts.map((part) => ({
    label: labelPart(part, span),
    up: part.percent,
    upCaption: part.hasDays ? formatRate(part.percent) : null,
    isLocked: part.isLocked,
    read: () => readPart(part, { span, view }),
  }));

  return (
    <Panel
      testID="rate"
      gap="xs"
      title={title}
      note={total.isCutShort && t("locked.countedFrom", { day: formatDay(total.from) })}
      action={span.kind !== "all" && <SpanArrows {...{ view, span, moveTo }} />}
    >
      <Row wrap gap="none">
        <Words variant={heroFits ? "hero" : "display"} style={styles.hero}>
          {formatRate(total.percent)}
        </Words>
        <Column
          gap="none"
          style={[styles.beside, styles.shrinking, { flexBasis: 140 * fontScale }]}
        >
          <Words variant="strong">
            {total.counted > 0
              ? t("rate.of", { done: total.done, count: total.counted })
              : t("rate.nothingYet")}
          </Words>
          {before && (
            <Trend total={total} before={before} monthStyle={isRoomy ? "long" : "short"} />
          )}
          {total.waiting > 0 && (
            <Words variant="note" tone="coin">
              {t("rate.waiting", { count: total.waiting })}
            </Words>
          )}
        </Column>
      </Row>
      <Column justify="flex-end" style={styles.beside}>
        <BarChart
          key={`${span.kind} ${span.from}`}
          columns={columns}
          summary={t(`rate.summary.${parts[0].kind}`, { name: title, value: describeRate(total) })}
          tones={RATE_TONES}
          max={100}
          height={isRoomy ? 104 : 60}
          onUnlock={unlockHistory}
        />
      </Column>
    </Panel>
  );
}

function Trend({ total, before, monthStyle }) {
  const { t } = useTranslation("stats");
  const { name, icon, tone } = TRENDS[Math.sign(total.percent - before.percent)];
  return (
    <Row gap="xs">
      <Icon icon={icon} size={15} tone={tone} />
      <Words variant="label" tone={tone}>
        {t(`rate.${name}`, {
          percent: formatRate(before.percent),
          when: nameBefore(before, monthStyle),
        })}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { marginEnd: space.md },
  beside: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
});
