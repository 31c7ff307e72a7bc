export { ChecklistPreview } from "./ChecklistPreview";
