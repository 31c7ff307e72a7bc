// One late bundle for all of these: Metro would move whatever two of them shared into the first.
export { Jigsaw } from "../jigsaw/Jigsaw";
export { Cropper } from "../puzzleEditor/Cropper";
export { RoutineEditor } from "../routineEditor/RoutineEditor";
export { startLibraries } from "./startLibraries";
