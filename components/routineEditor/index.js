export { ReadOnlyRoutine } from "./ReadOnlyRoutine";
