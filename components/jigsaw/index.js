export { CutLines } from "./CutLines";
export { Jigsaw } from "./Jigsaw";
