import { memo, useImperativeHandle } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { themedStyles } from "../../context/ThemeContext";
import { radius } from "../../design";
import { cardboard } from "../../design/jigsaw";
import { usePieceGesture } from "../../hooks/puzzles/usePieceGesture";
import { usePieceMotion } from "../../hooks/puzzles/usePieceMotion";
import { Moving } from "../celebrate";
import { Touchable } from "../ui";
import { PieceArt, pieceBox } from "./PieceArt";

/** A slot in the tray, which takes the touches, and the piece, which goes where the finger does. */
export const LoosePiece = memo(function LoosePiece({
  ref,
  piece,
  position,
  cut,
  uri,
  glow,
  layout,
  scroll,
  scrollLimit,
  onChoose,
  onFocus,
  onPlace,
}) {
  const { t } = useTranslation("puzzles");
  const styles = useStyles();
  const { board, tray } = layout;
  const { moves, ...animated } = usePieceMotion({ piece, position, layout, scroll, onPlace });
  const { gesture, wasJustDragged } = usePieceGesture({ moves, tray, scroll, scrollLimit });
  useImperativeHandle(ref, () => moves, [moves]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[slotBox(tray.slotSize), animated.slotStyle]}>
          <Touchable
            label={t("play.piece", { row: piece.row + 1, column: piece.column + 1 })}
            {...{ [CHOSEN_STATE]: Boolean(glow) }}
            onPress={() => wasJustDragged() || onChoose(piece.index)}
            onFocus={() => onFocus(position)}
            style={[styles.target, glow && styles.chosen]}
          />
        </Animated.View>
      </GestureDetector>
      <Animated.View
        testID={`piece-${piece.index}`}
        style={[styles.piece, pieceBox(board.cell), animated.pieceStyle]}
      >
        <Animated.View style={[castShadow(board.cell), animated.shadowStyle]} />
        <Moving move={glow && "wiggle"} style={StyleSheet.absoluteFill}>
          <PieceArt piece={piece} cut={cut} uri={uri} glow={glow} />
        </Moving>
      </Animated.View>
    </>
  );
});

const CHOSEN_STATE = Platform.select({ web: "aria-pressed", default: "aria-selected" });

function slotBox({ width, height }) {
  return { position: "absolute", left: -width / 2, top: -height / 2, width, height };
}

// Spread from a spot behind the piece, which costs far less than blurring its outline.
function castShadow(cell) {
  const [drop, blur, spread] = [0.14, 0.26, 0.38].map((share) => Math.round(share * cell));
  const boxShadow = `0 ${drop}px ${blur}px ${spread}px ${cardboard.cast}`;
  return { position: "absolute", inset: "43%", boxShadow };
}

const useStyles = themedStyles((colors) => ({
  target: { flex: 1, borderRadius: radius.xl, ...Platform.select({ web: { cursor: "grab" } }) },
  chosen: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.card },
  piece: { pointerEvents: "none", ...Platform.select({ web: { willChange: "transform" } }) },
}));
