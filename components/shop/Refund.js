import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { motion, radius, sizes } from "../../design";
import { usePrefersCalm } from "../../hooks/usePrefersCalm";
import { formatSigned } from "../../utils/format";
import { Coin } from "../art";
import { ChunkyCard, Words } from "../ui";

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

/** A button with the coins that came back, from which they float up towards the balance. */
export function Refund({ amount, ...button }) {
  const length = usePrefersCalm() ? 0 : Math.min(amount, MOST_COINS);
  return (
    <ChunkyCard padding="xs" gap="none" style={styles.button} {...button}>
      <Coin size={24} />
      <Words variant="childLabel" tone="coin">
        {formatSigned(amount)}
      </Words>
      {Array.from({ length }, (_, index) => (
        <Animated.View
          key={index}
          style={[styles.coin, RISE, { animationDelay: (index + 2) * motion.quick }]}
        >
          <Coin size={24} />
        </Animated.View>
      ))}
    </ChunkyCard>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", minWidth: sizes.childTarget, borderRadius: radius.lg },
  coin: { position: "absolute", opacity: 0, pointerEvents: "none" },
});
