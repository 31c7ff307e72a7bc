import { StyleSheet, View } from "react-native";

import { themedStyles, useTheme } from "../../context/ThemeContext";
import { radius, shadows } from "../../design";
import { Moving } from "../celebrate";
import { Photo } from "../photo";
import { Ghost, PlacedPieces } from "./Assembly";
import { CutLines } from "./CutLines";

const MELT = { move: "fadeIn", delay: 450, slower: 5 };

export function Board({ game, board: { frame, rim }, label, children }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { cut, uri, placed, guide, isWhole, isJustFinished } = game;
  const size = frame.width - 2 * rim;
  // In the dark, a bright photo's ghost is the very grey of an outline.
  const seams = isDark ? `${colors.text}73` : `${colors.outline}99`;

  return (
    <View style={[styles.frame, frame, { padding: rim, borderRadius: radius.sm + rim }]}>
      <View testID="board" style={styles.felt}>
        {guide === "picture" && <Ghost uri={uri} />}
        {guide !== "none" && <CutLines cut={cut} size={size} color={seams} />}
        <PlacedPieces cut={cut} uri={uri} placed={placed} />
        {isWhole && (
          <Moving {...(isJustFinished && MELT)} style={StyleSheet.absoluteFill}>
            <Photo uri={uri} label={label} />
          </Moving>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { position: "absolute", backgroundColor: colors.card, boxShadow: shadows.resting },
  felt: { flex: 1, backgroundColor: colors.sunken },
}));
