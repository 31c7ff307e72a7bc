// One entry for all three: what two late bundles share, Metro loads at start.
export { Jigsaw } from "../jigsaw/Jigsaw";
export { Cropper } from "../puzzleEditor/Cropper";
export { RoutineEditor } from "../routineEditor/RoutineEditor";
export { startLibraries } from "./startLibraries";
