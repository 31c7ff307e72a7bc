import { Platform, View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, shadows, space } from "../../design";
import { Photo } from "../photo";
import { Emoji } from "../ui";

// A browser blurs by points on the screen, a phone by pixels of the photo.
const BLUR = Platform.select({ web: 12, default: 80 });

/** Covers a PhotoTile with its own colours, blurred, and a lock. */
export function Frost({ uri, isOpening }) {
  const styles = useStyles();
  return (
    <View style={styles.frost}>
      <Photo uri={uri} blurRadius={BLUR} style={styles.blurred} />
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
