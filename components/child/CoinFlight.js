import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, shadows, space } from "../../design";
import { formatSigned } from "../../utils/format";
import { Coin } from "../art";
import { Moving } from "../celebrate";
import { Words } from "../ui";

const MOST_COINS = 8;
const COIN_GAP_MS = 90;
const MOVE_FROM = { left: "flyFromLeft", right: "flyFromRight" };

/** A stream of coins into the balance that it is laid over. */
export function CoinFlight({ amount, from }) {
  const styles = useStyles();
  return (
    <View aria-hidden testID="coin-flight" style={styles.flight}>
      <View style={[styles.source, styles[from]]}>
        <Moving move="float" style={styles.amount}>
          <Coin size={44} />
          <Words variant="display" tone="coin">
            {formatSigned(amount)}
          </Words>
        </Moving>
      </View>
      {Array.from({ length: Math.min(amount, MOST_COINS) }, (_, index) => (
        <Moving key={index} move={MOVE_FROM[from]} delay={index * COIN_GAP_MS} style={styles.coin}>
          <Coin size={30} />
        </Moving>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  flight: { position: "absolute", top: "50%", left: 10, pointerEvents: "none" },
  coin: { position: "absolute", top: -15, opacity: 0 },
  source: { position: "absolute", top: 130, width: 240, alignItems: "center" },
  left: { left: -170 },
  right: { left: 40 },
  amount: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.sm,
    paddingStart: space.md,
    paddingEnd: space.xl,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.gold,
    backgroundColor: colors.coinSoft,
    boxShadow: shadows.lifted,
  },
}));
