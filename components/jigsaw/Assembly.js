import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import { useTheme } from "../../context/ThemeContext";
import { Photo } from "../photo";
import { Cardboard } from "./Cardboard";

export function Ghost({ uri }) {
  const { isDark } = useTheme();
  return <Photo uri={uri} style={[styles.ghost, isDark && styles.onDark]} />;
}

/** Fills a square parent. Cut as one shape, so no hairline of board shows between neighbours. */
export const PlacedPieces = memo(function PlacedPieces({ cut, uri, placed }) {
  if (placed.length === 0) return null;
  const path = placed.map((index) => cut.pieces[index].path).join("");
  const viewBox = `0 0 ${cut.size} ${cut.size}`;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
      <Cardboard path={path} cut={cut} uri={uri} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  ghost: { position: "absolute", opacity: 0.24 },
  // A night-time photo would be lost on a dark board.
  onDark: { opacity: 0.38 },
});
