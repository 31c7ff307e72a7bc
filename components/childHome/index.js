export { DayPage } from "./DayPage";
export { DayPlan } from "./DayPlan";
export { LeadCard } from "./LeadCard";
export { RestCard } from "./RestCard";
export { RoutineCard } from "./RoutineCard";
