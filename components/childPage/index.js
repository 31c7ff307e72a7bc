export { ChildOverview } from "./ChildOverview";
