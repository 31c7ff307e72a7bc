import { StyleSheet } from "react-native";

import { motion, radius, sizes } from "../../design";
import { usePrefersCalm } from "../../hooks/usePrefersCalm";
import { formatSigned } from "../../utils/format";
import { Coin } from "../art";
import { Moving } from "../celebrate";
import { ChunkyCard, Words } from "../ui";

const MOST_COINS = 5;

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
        <Moving key={index} move="rise" delay={(index + 2) * motion.quick} style={styles.coin}>
          <Coin size={24} />
        </Moving>
      ))}
    </ChunkyCard>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", minWidth: sizes.childTarget, borderRadius: radius.lg },
  coin: { position: "absolute", opacity: 0, pointerEvents: "none" },
});
