export { Album } from "./Album";
export { PuzzleCards } from "./PuzzleCards";
export { PuzzleOffer, UnlockButton } from "./PuzzleOffer";
export { UnlockSheet } from "./UnlockSheet";
