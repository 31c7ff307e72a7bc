export { ChildPicker } from "./ChildPicker";
