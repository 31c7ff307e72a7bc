import { Platform, View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, shadows, space } from "../../design";
import { Photo } from "../photo";
import { Emoji } from "../ui";

const CARD_SIZE = 240;

/** Covers a PhotoTile of `size` with its own colours, blurred, and a lock. */
export function Frost({ uri, size = CARD_SIZE, isOpening }) {
  const styles = useStyles();
  // A browser blurs by points on the screen, a phone by pixels of the photo.
  const blur = Platform.select({ web: size / 20, default: 80 });
  return (
    <View style={styles.frost}>
      <Photo uri={uri} blurRadius={blur} style={styles.blurred} />
      <View style={styles.lock}>
        <Emoji emoji={isOpening ? "🔓" : "🔒"} size={40} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frost: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  // Enlarged, to push the blur's pale rim out of sight.
  blurred: { position: "absolute", transform: [{ scale: 1.3 }] },
  lock: {
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.resting,
  },
}));
