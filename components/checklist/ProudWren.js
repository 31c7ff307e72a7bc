import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { motion, radius } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Wren } from "../art";
import { Moving, Sprinkles } from "../celebrate";

const FRAME_HEIGHT = 290;
const WORDS_HEIGHT = 220;

/** The wren in a ring of confetti, as large as the finish has room for. */
export function ProudWren({ pose }) {
  const styles = useStyles();
  const { width, height, fontScale, isLandscape } = useLayout();
  const room = isLandscape
    ? Math.min(width / 2.4, height - 190)
    : Math.min(width - 32, height - FRAME_HEIGHT - WORDS_HEIGHT * fontScale);
  const size = Math.max(200, Math.min(540, room));
  const disc = size * 0.64;
  return (
    <View style={[styles.centred, { width: size, height: size }]}>
      <Moving move="arrive" delay={motion.quick} slower={1.5} style={styles.behind}>
        <Sprinkles fine size={size * 1.1} />
      </Moving>
      <Moving move="arrive" style={[styles.centred, styles.disc, { width: disc, height: disc }]}>
        <Moving key={pose} move="hop" delay={motion.slow} times={3} slower={1.4}>
          <Wren pose={pose} size={disc * 0.78} />
        </Moving>
      </Moving>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  centred: { alignItems: "center", justifyContent: "center" },
  behind: { position: "absolute" },
  disc: { borderRadius: radius.pill, backgroundColor: colors.card },
}));
