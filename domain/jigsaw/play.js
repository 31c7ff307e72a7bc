import { dayOf } from "../days.js";
import { seededRandom, shuffled } from "../random.js";

export function dealPieces(puzzle, round) {
  const pieces = Array.from({ length: puzzle.pieces }, (_, index) => index);
  return shuffled(seededRandom(`${puzzle.id}:round:${round}`), pieces);
}

/** The loose piece that a good puzzler would look for: the one whose place has the most sides. */
export function pieceToHint({ side, pieces }, loose) {
  const isOpen = (row, column) =>
    column >= 0 && column < side && loose.includes(row * side + column);

  function openSides(index) {
    const { row, column } = pieces[index];
    return [-1, 1]
      .flatMap((step) => [isOpen(row + step, column), isOpen(row, column + step)])
      .filter(Boolean).length;
  }
  return loose.reduce((best, next) => (openSides(next) < openSides(best) ? next : best));
}

/**
 * How far one child is. The `stage` is "locked", "new", "started" or "finished". A replay is
 * "started" again, and `finishedOn` stays the day of the first completion.
 */
export function standingOf({ puzzle, childId, progress, timeZone }) {
  if (!puzzle.unlockedBy.includes(childId)) return { stage: "locked" };
  if (!progress) return { stage: "new" };
  return {
    stage: progress.placedPieces.length === puzzle.pieces ? "finished" : "started",
    finishedOn: progress.completedAt && dayOf(progress.completedAt, timeZone),
    progress,
  };
}
