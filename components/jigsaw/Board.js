import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import Svg from "react-native-svg";

import { themedStyles, useTheme } from "../../context/ThemeContext";
import { radius, shadows } from "../../design";
import { Photo } from "../photo";
import { Cardboard } from "./Cardboard";
import { CutLines } from "./CutLines";

const MELT = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: 350,
  animationDuration: 1200,
  animationFillMode: "both",
};

export function Board({ game, board: { frame, rim }, label, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { cut, uri, placed, guide, isWhole, isJustFinished } = game;
  const size = frame.width - 2 * rim;

  return (
    <View style={[styles.frame, frame, { padding: rim, borderRadius: radius.sm + rim }]}>
      <View testID="board" style={styles.felt}>
        {guide === "picture" && <Photo uri={uri} style={styles.ghost} />}
        {guide !== "none" && <CutLines cut={cut} size={size} color={`${colors.outline}99`} />}
        {placed.length > 0 && <PlacedPieces cut={cut} uri={uri} placed={placed} size={size} />}
        {isWhole && (
          <Animated.View style={[StyleSheet.absoluteFill, isJustFinished && MELT]}>
            <Photo uri={uri} label={label} />
          </Animated.View>
        )}
        {children}
      </View>
    </View>
  );
}

// Cut from the photo as one shape, so no hairline of board shows between neighbours.
const PlacedPieces = memo(function PlacedPieces({ cut, uri, placed, size }) {
  const path = placed.map((index) => cut.pieces[index].path).join("");
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${cut.size} ${cut.size}`}
      style={StyleSheet.absoluteFill}
    >
      <Cardboard path={path} cut={cut} uri={uri} />
    </Svg>
  );
});

const useStyles = themedStyles((colors) => ({
  frame: { position: "absolute", backgroundColor: colors.card, boxShadow: shadows.resting },
  felt: { flex: 1, backgroundColor: colors.sunken },
  ghost: { position: "absolute", opacity: 0.24 },
}));
