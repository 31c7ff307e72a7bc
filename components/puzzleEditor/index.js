export function PuzzleShelf() {
  return null;
}
