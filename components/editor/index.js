export { DeleteButton } from "./DeleteButton";
export { DiscardSheet } from "./DiscardSheet";
export { EditorPage } from "./EditorPage";
export { FormSheet } from "./FormSheet";
