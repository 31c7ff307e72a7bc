export { ReadOnlyRoutine } from "./ReadOnlyRoutine";
export { RoutineEditor } from "./RoutineEditor";
