import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { motion, shadows, space } from "../../design";
import { usePrefersCalm } from "../../hooks/usePrefersCalm";
import { Coin } from "../art";
import { CoinPill } from "../ui";

const MOST_COINS = 5;

const RISE = {
  animationName: {
    from: { opacity: 1, transform: [{ translateY: 0 }] },
    "75%": { opacity: 1 },
    to: { opacity: 0, transform: [{ translateY: -72 }] },
  },
  animationDuration: motion.slow * 2,
  animationTimingFunction: "ease-in",
};

/** A badge with the refund, from which coins float up towards the balance. */
export function ReturningCoins({ amount }) {
  const length = usePrefersCalm() ? 0 : Math.min(amount, MOST_COINS);
  return (
    <View aria-hidden style={styles.place}>
      {Array.from({ length }, (_, index) => (
        <Animated.View
          key={index}
          style={[styles.coin, RISE, { animationDelay: (index + 2) * motion.quick }]}
        >
          <Coin size={26} />
        </Animated.View>
      ))}
      <CoinPill signed amount={amount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    top: -space.md,
    end: 0,
    alignItems: "center",
    pointerEvents: "none",
  },
  coin: { position: "absolute", opacity: 0 },
  badge: { boxShadow: shadows.resting },
});
