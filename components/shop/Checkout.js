import Check from "lucide-react-native/icons/check";
import PartyPopper from "lucide-react-native/icons/party-popper";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { useCheckout } from "../../hooks/shop/useCheckout";
import { useChild } from "../../hooks/useChild";
import { useLayout } from "../../hooks/useLayout";
import { Wren } from "../art";
import { Confetti } from "../celebrate";
import { useChildColumn } from "../child";
import { ChunkyButton, CoinPill, Column, Emoji, LiveWords, Row, Sheet, Words } from "../ui";
import { Ticket } from "./Ticket";

/** Asks once, then hands over the ticket. One button does both, so a double tap counts as one. */
export function Checkout({ childId, reward, onClose }) {
  const { t } = useTranslation("shop");
  const styles = useStyles();
  const { isShort, isLargeText } = useLayout();
  const { isBought, isCelebrating, buy } = useCheckout({ childId, reward, onRefused: onClose });
  // The price must show above the buttons, with no scrolling.
  const isTight = useChildColumn().isCramped && isLargeText;
  const size = isShort || isLargeText ? 72 : 136;
  const Hero = isShort || isTight ? Row : Column;
  const step = isBought ? "bought" : "ask";

  return (
    <Sheet
      title={t(`${step}.title`)}
      onClose={onClose}
      footer={
        <Row wrap>
          {!isBought && (
            <ChunkyButton large grow tone="card" label={t("notNow")} onPress={onClose} />
          )}
          <ChunkyButton
            large
            grow
            label={t(`${step}.confirm`)}
            icon={isBought ? PartyPopper : Check}
            onPress={isBought ? onClose : buy}
          />
        </Row>
      }
    >
      <Hero align="center" justify="center">
        <View style={[styles.disc, { width: size, height: size }]}>
          {isBought ? (
            <Wren pose="cheering" size={size * 0.76} />
          ) : (
            <Emoji emoji={reward.emoji} size={size * 0.64} />
          )}
        </View>
        <LiveWords variant={isTight ? "strong" : "step"} center={!isTight}>
          {isBought ? t("bought.message") : reward.title}
        </LiveWords>
      </Hero>
      {isBought ? <NewTicket reward={reward} /> : <Sum price={reward.price} />}
      {isCelebrating && <Confetti />}
    </Sheet>
  );
}

function NewTicket({ reward: { emoji, title, price } }) {
  const { t } = useTranslation("shop");
  return (
    <Ticket
      status="pending"
      ground="card"
      emoji={emoji}
      title={title}
      message={t("coins", { count: price })}
    >
      <Emoji emoji="⭐" size={30} />
    </Ticket>
  );
}

function Sum({ price }) {
  const balance = useChild().coinBalance;
  const { t } = useTranslation("shop");
  const styles = useStyles();
  return (
    <Row wrap align="stretch">
      {Object.entries({ price, left: Math.max(0, balance - price) }).map(([name, amount]) => (
        <View key={name} style={styles.figure}>
          <Words variant="label" tone="muted" center>
            {t(`ask.${name}`)}
          </Words>
          <CoinPill amount={amount} size="large" tone="plain" />
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  figure: {
    flexGrow: 1,
    flexBasis: "40%",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.sunken,
  },
}));
