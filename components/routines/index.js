export { DeleteRoutineButton } from "./DeleteRoutineButton";
export { RoutineCard } from "./RoutineCard";
export { RoutineMenu } from "./RoutineMenu";
export { RoutineRow } from "./RoutineRow";
export { StepList } from "./StepList";
export { StepStrip } from "./StepStrip";
export { TemplateGallery } from "./TemplateGallery";
