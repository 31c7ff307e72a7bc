export { ChildReport } from "./ChildReport";
export { ExportSheet } from "./ExportSheet";
export { openHistory } from "./links";
export { RoutineReport } from "./RoutineReport";
export { SpanTabs } from "./SpanTabs";
export { Starting } from "./Starting";
export { StatsTools } from "./StatsTools";
