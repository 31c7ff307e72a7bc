import { useDeferredValue, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles, useTheme } from "../../context/ThemeContext";
import { radius } from "../../design";
import { placeOf } from "../../domain/jigsaw/table";
import { announce } from "../../services/announce";
import { Board } from "./Board";
import { EmptyPlaces, HintMark, SnapMark } from "./BoardMarks";
import { LoosePiece } from "./LoosePiece";

/** The board, the tray (which holds `children`), and the loose pieces above both. */
export function Table({ game, table, title, children }) {
  const { t } = useTranslation("puzzles");
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const chosenMoves = useRef(null);
  const { cut, loose, chosen, lastPlaced } = game;
  const { board, tray } = table.layout;
  // The pieces beyond the tray's end follow the first paint.
  const dealt = useDeferredValue(cut.pieces.length, tray.inView);

  function tryPlace(place) {
    chosenMoves.current.flyTo(placeOf(board, place));
    if (place.index !== chosen.piece) announce(t("play.notThere"));
  }

  return (
    <>
      <Board game={game} board={board} label={title}>
        {lastPlaced !== null && (
          <SnapMark key={`snap-${lastPlaced}`} piece={cut.pieces[lastPlaced]} cell={board.cell} />
        )}
        {chosen?.isHinted && (
          <HintMark testID="hint" piece={cut.pieces[chosen.piece]} cell={board.cell} />
        )}
        {chosen && (
          <EmptyPlaces
            key={chosen.piece}
            pieces={cut.pieces.filter(({ index }) => loose.includes(index))}
            cell={board.cell}
            onPress={tryPlace}
          />
        )}
      </Board>
      <View
        testID="tray"
        style={[
          styles.tray,
          isDark && styles.litTray,
          tray.frame,
          { borderRadius: radius.sm + board.rim },
        ]}
      >
        {children}
      </View>
      {loose.slice(0, dealt).map((index, position) => (
        <LoosePiece
          key={index}
          ref={index === chosen?.piece ? chosenMoves : null}
          piece={cut.pieces[index]}
          position={position}
          cut={cut}
          uri={game.uri}
          glow={index === chosen?.piece ? colors.gold : null}
          layout={table.layout}
          scroll={table.scroll}
          scrollLimit={table.scrollLimit}
          onChoose={game.choose}
          onFocus={table.reveal}
          onPlace={game.place}
        />
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  tray: { position: "absolute", backgroundColor: colors.veil },
  // Dark pieces would be lost on a dark tray.
  litTray: { backgroundColor: `${colors.text}29` },
}));
