export { ChecklistPreview } from "./ChecklistPreview";
export { Finish } from "./Finish";
export { NotToday } from "./NotToday";
export { OneStep } from "./OneStep";
export { StepList } from "./StepList";
export { StepsPage } from "./StepsPage";
