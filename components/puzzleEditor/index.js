export { PuzzleEditor } from "./PuzzleEditor";
export { PuzzleShelf } from "./PuzzleShelf";
