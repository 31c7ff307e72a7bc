import { standingOf } from "../../domain/jigsaw/play";
import { progressIdOf } from "../../domain/puzzleProgress";
import { useFamily, useListed, useTable } from "../useRecords";

/** `standing(puzzle, child)` says how far that child is with that puzzle. */
export function useStanding() {
  const { timeZone } = useFamily();
  const table = useTable("puzzleProgress");
  return (puzzle, { id: childId }) =>
    standingOf({
      puzzle,
      childId,
      progress: table.get(progressIdOf(childId, puzzle.id)),
      timeZone,
    });
}

export function usePlayers(puzzle) {
  const standing = useStanding();
  return useListed("children").map((child) => ({ child, ...standing(puzzle, child) }));
}
