export { ChildFields } from "./ChildFields";
