import { memo } from "react";
import Svg, { Path } from "react-native-svg";

import { cardboard } from "../../design/jigsaw";
import { CELL, OVERHANG } from "../../domain/jigsaw/cut";
import { Cardboard } from "./Cardboard";

const SPAN = CELL + 2 * OVERHANG;

/** The box that holds a piece with its tabs, around the point (x, y). */
export function pieceBox(cell, x = 0, y = 0) {
  const size = (cell * SPAN) / CELL;
  return { position: "absolute", left: x - size / 2, top: y - size / 2, width: size, height: size };
}

/** Fills a `pieceBox`. Each Svg is a bitmap on Android, so it is no bigger than its piece. */
export function PieceCanvas({ piece: { row, column }, children }) {
  const viewBox = `${column * CELL - OVERHANG} ${row * CELL - OVERHANG} ${SPAN} ${SPAN}`;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={viewBox}>
      {children}
    </Svg>
  );
}

export const PieceArt = memo(function PieceArt({ piece, cut, uri, glow }) {
  return (
    <PieceCanvas piece={piece}>
      <Path
        d={piece.path}
        fill={cardboard.shade}
        stroke={cardboard.shadow}
        strokeWidth={3}
        strokeLinejoin="round"
        transform="translate(0.6 2.4)"
      />
      {glow && (
        <Path
          d={piece.path}
          stroke={glow}
          strokeWidth={8}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      )}
      <Cardboard path={piece.path} cut={cut} uri={uri} />
    </PieceCanvas>
  );
});
