export { Album } from "./Album";
export { PuzzleCards } from "./PuzzleCards";
export { PuzzleOffer } from "./PuzzleOffer";
export { UnlockButton } from "./UnlockButton";
export { UnlockSheet } from "./UnlockSheet";
