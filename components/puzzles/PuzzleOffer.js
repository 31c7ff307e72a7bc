import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { motion, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Burst, Moving } from "../celebrate";
import { PhotoTile } from "../photo";
import { CoinPill, Column, Meter, Pill, Row, Words } from "../ui";
import { Frost } from "./Frost";

const SHEET_PHOTO = 280;
// Leaves room for the price above the button.
const SNUG_PHOTO = 112;

/** What a puzzle costs, in a sheet or as a whole `page`. Once unlocked, its frost thaws. */
export function PuzzleOffer({ puzzle: { uri, title, stage, pieces, price, coinsLeft }, page }) {
  const { t } = useTranslation("puzzles");
  const { width, height, isShort, isNarrow, isLargeText } = useLayout();
  const isLocked = stage === "locked";
  const full = Math.min(page ? width - space.giant : SHEET_PHOTO, height * (page ? 0.42 : 0.36));
  const size = isNarrow && isLargeText ? SNUG_PHOTO : full;
  const Frame = isShort ? Row : Column;
  const outlook = coinsLeft < 0 ? t("offer.keepGoing") : t("offer.left", { count: coinsLeft });

  return (
    <Frame align="center" justify="center" gap={isShort ? "xl" : "md"} style={page && styles.page}>
      <PhotoTile uri={uri} size={size} label={isLocked ? undefined : title || t("untitled")}>
        <Moving move={!isLocked && "thaw"} delay={motion.quick} style={StyleSheet.absoluteFill}>
          <Frost uri={uri} size={size} isOpening={!isLocked} />
        </Moving>
        {!isLocked && <Burst turn={0} size={size} />}
      </PhotoTile>
      <Column align="center" style={styles.terms}>
        <Row wrap gap="sm" justify="center">
          <Pill size="medium" emoji="🧩" label={t("pieces", { count: pieces })} />
          {isLocked && <CoinPill size="medium" amount={price} />}
        </Row>
        {isLocked && coinsLeft < 0 && (
          <Meter
            tone="gold"
            height={12}
            value={price + coinsLeft}
            max={price}
            style={{ width: size }}
          />
        )}
        <Words variant="lead" tone="muted" center>
          {isLocked ? outlook : t("offer.keep")}
        </Words>
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  terms: { flexShrink: 1, maxWidth: "100%" },
});
