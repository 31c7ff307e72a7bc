import { router } from "expo-router";
import { useState } from "react";

import { useChild } from "../useChild";
import { useCommand } from "../useCommand";
import { useFeedback } from "../useFeedback";
import { useListed } from "../useRecords";
import { usePhotoAlbum } from "./usePhotos";
import { useStanding } from "./usePlayers";

const STAGE_ORDER = ["started", "new", "locked"];

/** Each of the family's puzzles as this child has it. */
export function useChildPuzzles() {
  const child = useChild();
  const { isLoaded, held } = usePhotoAlbum();
  const standing = useStanding();
  const send = useCommand();
  const play = useFeedback();

  const puzzles = useListed("puzzles").map((puzzle) => ({
    ...puzzle,
    ...standing(puzzle, child),
    uri: held[puzzle.id]?.uri,
    coinsLeft: child.coinBalance - puzzle.price,
  }));

  async function unlock({ id, price }) {
    if (await send("puzzle.unlock", { puzzleId: id, childId: child.id, price })) play("coins");
  }

  return { child, isLoaded, puzzles, unlock };
}

export function usePuzzlesTab() {
  const { child, isLoaded, puzzles, unlock } = useChildPuzzles();
  const [offeredId, setOfferedId] = useState(null);
  // A puzzle whose photo this device cannot show is not for sale here.
  const shown = puzzles.filter(({ uri, stage }) => uri || stage !== "locked");

  function open({ id, stage }) {
    setOfferedId(stage === "locked" ? id : null);
    if (stage !== "locked") router.push(`/child/${child.id}/puzzle/${id}`);
  }

  return {
    isLoaded,
    isEmpty: shown.length === 0,
    toPlay: STAGE_ORDER.flatMap((stage) => shown.filter((puzzle) => puzzle.stage === stage)),
    album: shown
      .filter((puzzle) => puzzle.finishedOn)
      .sort((a, b) => Date.parse(b.progress.completedAt) - Date.parse(a.progress.completedAt)),
    offered: shown.find(({ id }) => id === offeredId),
    closeOffer: () => setOfferedId(null),
    open,
    unlock,
  };
}
