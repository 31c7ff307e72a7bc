import ArrowRight from "lucide-react-native/icons/arrow-right";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius } from "../../design";
import { Moving } from "../celebrate";
import { ChunkyButton } from "../ui";

const HALO = 7;

const FACES = {
  didIt: { words: "oneStep.didIt", icon: Check },
  next: { words: "next", iconAfter: ArrowRight },
  asleep: { words: "imDone", emoji: "😴", disabled: true },
  ready: { words: "imDone", emoji: "🥳", tone: "card" },
  awake: { words: "imDone", emoji: "🥳", tone: "primary" },
};

/** One button that changes its face, so a double tap on the last step can't also hand the routine in. */
export function BigButton({ face, onPress }) {
  const { t } = useTranslation("checklist");
  const styles = useStyles();
  const { words, ...look } = FACES[face];
  const isAwake = face === "awake";
  return (
    <View>
      {isAwake && <Moving move="glow" times={20} style={styles.halo} />}
      <Moving move={isAwake && "hop"}>
        <ChunkyButton large label={t(words)} onPress={onPress} {...look} />
      </Moving>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  halo: {
    position: "absolute",
    inset: -HALO,
    borderRadius: radius.child + HALO / 2,
    backgroundColor: colors.gold,
    pointerEvents: "none",
  },
}));
