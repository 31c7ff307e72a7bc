import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { cutPuzzle } from "../../domain/jigsaw/cut";
import { dealPieces, pieceToHint } from "../../domain/jigsaw/play";
import { refilled } from "../../domain/jigsaw/tray";
import { announce } from "../../services/announce";
import { useHasBecome } from "../child/useHasBecome";
import { useCommand } from "../useCommand";
import { useFeedback } from "../useFeedback";
import { useRemembered } from "../useRemembered";

const NONE = [];
const NEXT_GUIDE = { picture: "outlines", outlines: "none", none: "picture" };

/** One round of a puzzle: what is placed, what is loose, and which piece the child has in mind. */
export function useJigsaw({ puzzle, childId, round }) {
  const { t } = useTranslation("puzzles");
  const send = useCommand();
  const play = useFeedback();
  const { id: puzzleId, pieces, progress } = puzzle;
  const cut = useMemo(() => cutPuzzle(puzzleId, pieces), [puzzleId, pieces]);
  const placed = progress?.round === round ? progress.placedPieces : NONE;
  const loose = useLoosePieces(puzzle, round, placed);

  const [guide, saveGuide] = useRemembered(`puzzle-guide.${childId}`, "picture");
  const [choice, setChoice] = useState(null);
  const [lastPlaced, setLastPlaced] = useState(null);
  const chosen = loose.includes(choice?.piece) ? choice : null;

  const isWhole = loose.length === 0;
  const isJustFinished = useHasBecome(isWhole);
  useEffect(() => {
    if (!isJustFinished) return;
    play("fanfare");
    announce(t("finish.title"));
  }, [isJustFinished, play, t]);

  // The click climbs a scale as the picture fills. A ref, so that no piece renders for it.
  const rise = useRef(0);
  useEffect(() => {
    rise.current = placed.length / pieces;
  }, [placed, pieces]);

  const place = useCallback(
    (piece) => {
      play("snap", { rise: rise.current });
      announce(t("play.fits"));
      setLastPlaced(piece);
      setChoice(null);
      send("puzzle.place", { puzzleId, childId, piece, round });
    },
    [play, t, send, puzzleId, childId, round],
  );
  const choose = useCallback(
    (piece) =>
      setChoice((before) => {
        if (before?.piece !== piece) return { piece };
        return before.isHinted ? before : null;
      }),
    [],
  );

  function hint() {
    setChoice({ piece: chosen?.piece ?? pieceToHint(cut, loose), isHinted: true });
  }

  return {
    cut,
    uri: puzzle.uri,
    placed,
    loose,
    chosen,
    lastPlaced,
    guide,
    isWhole,
    isJustFinished,
    place,
    choose,
    hint,
    switchGuide: () => saveGuide(NEXT_GUIDE[guide]),
  };
}

/** In tray order, which depends on the order that pieces left in, here or on another device. */
function useLoosePieces(puzzle, round, placed) {
  const [tray, setTray] = useState({ placed: null, loose: NONE });
  if (tray.placed === placed) return tray.loose;
  const loose = refilled([...new Set([...tray.loose, ...dealPieces(puzzle, round)])], placed);
  setTray({ placed, loose });
  return loose;
}
