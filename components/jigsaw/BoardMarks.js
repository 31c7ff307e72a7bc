import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { Path } from "react-native-svg";

import { useTheme } from "../../context/ThemeContext";
import { radius } from "../../design";
import { cardboard } from "../../design/jigsaw";
import { usePrefersCalm } from "../../hooks/usePrefersCalm";
import { Burst } from "../celebrate";
import { Touchable } from "../ui";
import { pieceBox, PieceCanvas } from "./PieceArt";

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 700,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};
const FLASH = {
  opacity: 0,
  animationName: { from: { opacity: 0.75 }, to: { opacity: 0 } },
  animationDuration: 500,
};

export function HintMark(where) {
  const { colors } = useTheme();
  const animation = usePrefersCalm() ? null : PULSE;
  return <Mark {...where} animation={animation} fill={`${colors.gold}99`} stroke={colors.accent} />;
}

export function SnapMark({ piece, cell }) {
  const { colors } = useTheme();
  return (
    <>
      <Mark {...{ piece, cell }} animation={FLASH} fill={cardboard.paper} stroke={colors.gold} />
      <View style={[styles.mark, boxOnBoard(piece, cell)]}>
        <Burst turn={piece.index} size={cell * 1.8} />
      </View>
    </>
  );
}

function boxOnBoard({ row, column }, cell) {
  return pieceBox(cell, (column + 0.5) * cell, (row + 0.5) * cell);
}

function Mark({ piece, cell, animation, testID, ...paint }) {
  return (
    <Animated.View testID={testID} style={[styles.mark, boxOnBoard(piece, cell), animation]}>
      <PieceCanvas piece={piece}>
        <Path
          d={piece.path}
          strokeWidth={4}
          strokeLinejoin="round"
          strokeLinecap="round"
          {...paint}
        />
      </PieceCanvas>
    </Animated.View>
  );
}

/** A button on each empty place, for a child who taps instead of dragging. */
export function EmptyPlaces({ pieces, cell, onPress }) {
  const { t } = useTranslation("puzzles");
  const first = useRef(null);
  // A keyboard goes straight from the chosen piece to the board.
  useEffect(() => first.current.focus(), []);

  return pieces.map((piece, position) => (
    <Touchable
      key={piece.index}
      ref={position === 0 ? first : null}
      label={t("play.place", { row: piece.row + 1, column: piece.column + 1 })}
      onPress={() => onPress(piece)}
      style={[
        styles.place,
        { left: piece.column * cell, top: piece.row * cell, width: cell, height: cell },
      ]}
      pressedStyle={styles.pressed}
    />
  ));
}

const styles = StyleSheet.create({
  mark: { pointerEvents: "none" },
  place: { position: "absolute", borderRadius: radius.sm },
  pressed: { backgroundColor: cardboard.shadow },
});
