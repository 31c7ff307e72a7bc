import Heart from "lucide-react-native/icons/heart";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, space } from "../../design";
import {
  ChunkyButton,
  ChunkyCard,
  CoinPill,
  Emoji,
  Icon,
  Meter,
  Row,
  Touchable,
  Words,
} from "../ui";

export const RewardCard = memo(function RewardCard({
  reward,
  toGo,
  isGoal,
  isLarge,
  onBuy,
  onSaveFor,
}) {
  const { t } = useTranslation("shop");
  const { title, price } = reward;
  return (
    <ChunkyCard variant={isGoal ? "current" : "plain"} padding="md" gap="sm" style={styles.card}>
      <Emoji emoji={reward.emoji} size={isLarge ? 104 : 64} style={styles.picture} />
      <View style={styles.title}>
        <Words variant={isLarge ? "step" : "childLabel"} heading={2} center>
          {title}
        </Words>
      </View>
      <Row wrap gap="sm" justify="center" style={styles.price}>
        <CoinPill amount={price} size="medium" tone="plain" />
        {toGo > 0 && (
          <View style={styles.progress}>
            <Meter
              tone="gold"
              value={price - toGo}
              max={price}
              label={t("coinsToGo", { count: toGo })}
            />
            <Words variant="caption" tone="muted" aria-hidden>
              {t("toGo", { count: toGo })}
            </Words>
          </View>
        )}
      </Row>
      <ChunkyButton
        label={t("buy")}
        aria-label={t("buyNamed", { title })}
        disabled={toGo > 0}
        onPress={() => onBuy(reward)}
      />
      {(toGo > 0 || isGoal) && (
        <Touchable
          role="checkbox"
          aria-checked={isGoal}
          label={t("saveFor", { title })}
          onPress={() => onSaveFor(isGoal ? null : reward.id)}
          style={styles.heart}
        >
          {isGoal ? <Emoji emoji="❤️" size={28} /> : <Icon icon={Heart} size={24} tone="outline" />}
        </Touchable>
      )}
    </ChunkyCard>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  picture: { alignSelf: "center", marginTop: space.xs },
  title: { flexGrow: 1, justifyContent: "center" },
  price: { minHeight: 28 },
  progress: { flexGrow: 1, flexBasis: "40%", gap: 2, paddingTop: 2 },
  heart: {
    position: "absolute",
    top: -space.xs,
    end: -space.xs,
    alignItems: "center",
    justifyContent: "center",
    width: sizes.childTarget,
    height: sizes.childTarget,
    borderRadius: sizes.childTarget,
  },
});
