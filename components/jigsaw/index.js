export { Ghost, PlacedPieces } from "./Assembly";
export { CutLines } from "./CutLines";
