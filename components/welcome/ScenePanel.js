import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles } from "../../context/ThemeContext";
import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { WelcomeScene } from "./WelcomeScene";

const LARGEST_SCENE = 520;

/** The scene on its golden ground: beside the content in landscape, else above it. */
export function ScenePanel({ heightShare, plays, style }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height, isLandscape } = useLayout();
  const room = isLandscape ? [width * 0.38, height * 0.84] : [width * 0.9, height * heightShare];
  const place = isLandscape
    ? [styles.beside, { paddingLeft: insets.left }]
    : [styles.above, { paddingTop: insets.top + space.md }, style];

  return (
    <View style={[styles.panel, place]}>
      <WelcomeScene size={Math.round(Math.min(...room, LARGEST_SCENE))} plays={plays} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    alignItems: "center",
    justifyContent: "center",
    borderBottomRightRadius: space.giant,
    backgroundColor: colors.coinSoft,
  },
  above: { paddingBottom: space.md, borderBottomLeftRadius: space.giant },
  beside: { width: "48%", borderTopRightRadius: space.giant },
}));
