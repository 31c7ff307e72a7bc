import { router } from "expo-router";
import { useState } from "react";

import { useChildPuzzles } from "./useChildPuzzles";

const STAGE_ORDER = ["started", "new", "locked"];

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
