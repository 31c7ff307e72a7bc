import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { motion, radius } from "../../design";
import { usePrefersCalm } from "../../hooks/usePrefersCalm";
import { Wren } from "../art";
import { Moving } from "../celebrate";
import { CoinPill, Meter, Row } from "../ui";

const WREN = 44;
const STONE = 14;
const MOST_STONES = 10;

const Prize = memo(CoinPill);

/** Stepping stones, along which the wren hops to the coins. */
export const ProgressPath = memo(function ProgressPath({ done, total, coinValue }) {
  const { t } = useTranslation("checklist");
  const styles = useStyles();
  const prefersCalm = usePrefersCalm();
  const perch = { left: `${(100 * Math.max(0, done - 0.5)) / total}%` };

  return (
    <Row grow gap="sm" align="flex-end">
      <View
        accessible
        role="progressbar"
        aria-label={t("progress", { done, count: total })}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.path}
      >
        {total > MOST_STONES ? (
          <Meter grow value={done} max={total} track="card" height={STONE} />
        ) : (
          Array.from({ length: total }, (_, index) => <Stone key={index} isPassed={index < done} />)
        )}
        <Moving style={[styles.wren, perch, !prefersCalm && styles.gliding]}>
          <Moving key={done} move="hop" times={done === total ? 3 : 1}>
            <Wren pose={done === total ? "cheering" : "standing"} size={WREN} />
          </Moving>
        </Moving>
      </View>
      <Prize size="medium" tone="plain" amount={coinValue} />
    </Row>
  );
});

const Stone = memo(function Stone({ isPassed }) {
  const styles = useStyles();
  return <View style={[styles.stone, isPassed && styles.passed]} />;
});

const useStyles = themedStyles((colors) => ({
  path: { flex: 1, flexDirection: "row", gap: 5, marginTop: WREN - 8, marginBottom: 5 },
  stone: { flex: 1, height: STONE, borderRadius: radius.pill, backgroundColor: colors.card },
  passed: { backgroundColor: colors.accent },
  wren: {
    position: "absolute",
    bottom: STONE - 6,
    marginLeft: -WREN / 2 + 4,
    pointerEvents: "none",
  },
  gliding: { transitionProperty: "left", transitionDuration: `${motion.steady}ms` },
}));
