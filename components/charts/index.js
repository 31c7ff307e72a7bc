export { BarChart } from "./BarChart";
export { DatedMark, DayMark } from "./DayMark";
export { HeatMap, HeatSwatch } from "./HeatMap";
export { Legend } from "./Legend";
export { MonthGrid } from "./MonthGrid";
