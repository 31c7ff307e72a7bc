export { Ghost, PlacedPieces } from "./Assembly";
export { CutLines } from "./CutLines";
export { Jigsaw } from "./Jigsaw";
