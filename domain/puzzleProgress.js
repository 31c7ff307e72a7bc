export function progressIdOf(childId, puzzleId) {
  return `${childId}:${puzzleId}`;
}
