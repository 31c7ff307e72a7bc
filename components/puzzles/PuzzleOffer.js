import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { motion } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Burst, Moving } from "../celebrate";
import { PhotoTile } from "../photo";
import { CoinPill, Column, Meter, Pill, Row, Words } from "../ui";
import { Frost } from "./Frost";

const LARGEST_PHOTO = 280;

/** What a puzzle costs. When it is unlocked, the frost thaws off its picture. */
export function PuzzleOffer({ puzzle: { uri, title, stage, pieces, price, coinsLeft } }) {
  const { t } = useTranslation("puzzles");
  const { height } = useLayout();
  const isLocked = stage === "locked";
  const size = Math.min(LARGEST_PHOTO, height / 3);
  const outlook = coinsLeft < 0 ? t("offer.keepGoing") : t("offer.left", { count: coinsLeft });

  return (
    <Column align="center">
      <PhotoTile uri={uri} size={size} label={isLocked ? undefined : title || t("untitled")}>
        <Moving move={!isLocked && "thaw"} delay={motion.quick} style={StyleSheet.absoluteFill}>
          <Frost uri={uri} isOpening={!isLocked} />
        </Moving>
        {!isLocked && <Burst turn={0} size={size} />}
      </PhotoTile>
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
  );
}
