export { ChildPage } from "./ChildPage";
