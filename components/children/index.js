export { ChildEditor } from "./ChildEditor";
export { ChildFields } from "./ChildFields";
export { ChildrenField } from "./ChildrenField";
export { DeleteChildButton } from "./DeleteChildButton";
export { NoChildren } from "./NoChildren";
