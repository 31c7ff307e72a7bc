export { DiscardSheet } from "./DiscardSheet";
export { EditorPage } from "./EditorPage";
