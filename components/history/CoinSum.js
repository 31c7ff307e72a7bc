import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { useTheme } from "../../context/ThemeContext";
import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { formatNumber, formatSigned } from "../../utils/format";
import { ChunkyCard, EmojiTile, Row, Words } from "../ui";

const TALLEST_PILE = 9;
const COIN = { width: 44, height: 9 };
// A real pile is never quite straight.
const WOBBLE = [3, 5, 2, 4, 6, 3, 1, 4, 2];

/** Had, got, spent and now, as four piles of coins that a child can compare without reading. */
export function CoinSum({ sum: { had, got, spent, balance, spentOn } }) {
  const { t } = useTranslation("stats");
  const { fontScale } = useLayout();
  const coinsInEach = Math.max(1, Math.max(had, got, spent, balance) / TALLEST_PILE);
  const piles = [
    { name: "had", amount: had, figure: formatNumber(had) },
    { name: "got", amount: got, figure: formatSigned(got), tone: "primary" },
    { name: "spent", amount: spent, figure: formatSigned(-spent), isGone: true },
    { name: "now", amount: balance, figure: formatNumber(balance), tone: "coin" },
  ];

  return (
    <ChunkyCard style={styles.card} testID="coin-sum">
      <Words variant="step" heading={2}>
        {t("story.week")}
      </Words>
      <Row wrap gap="none" align="flex-start">
        {piles.map(({ name, amount, figure, tone, isGone }) => (
          <View key={name} accessible style={[styles.pile, { flexBasis: 60 * fontScale }]}>
            <Pile count={Math.ceil(amount / coinsInEach)} isGone={isGone} />
            <Words variant="step" tone={tone}>
              {figure}
            </Words>
            <Words variant="strong" tone="muted" center>
              {t(`story.${name}`)}
            </Words>
          </View>
        ))}
      </Row>
      {spentOn.length > 0 && (
        <Row wrap gap="sm" justify="center">
          <Words variant="strong" tone="muted">
            {t("story.spentOn")}
          </Words>
          {spentOn.map(({ key, kind, title, emoji }) => (
            <EmojiTile
              key={key}
              round
              emoji={emoji}
              size={48}
              label={kind === "puzzle" ? t("coinChart.puzzles") : title}
            />
          ))}
        </Row>
      )}
    </ChunkyCard>
  );
}

function Pile({ count, isGone }) {
  const { colors } = useTheme();
  const height = TALLEST_PILE * COIN.height + space.sm;
  const look = isGone
    ? { fill: "none", stroke: colors.outline, strokeDasharray: "3 3" }
    : { fill: colors.gold, stroke: colors.card };
  return (
    <Svg aria-hidden width={COIN.width + space.sm} height={height}>
      {WOBBLE.slice(0, Math.max(0, count)).map((x, index) => (
        <Rect
          key={index}
          x={x}
          y={height - 6 - (index + 1) * COIN.height}
          {...COIN}
          rx={4}
          strokeWidth={1.5}
          {...look}
        />
      ))}
      <Rect y={height - 5} width="100%" height={3} rx={1.5} fill={colors.hairline} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.xl },
  pile: { flexGrow: 1, alignItems: "center" },
});
