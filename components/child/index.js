export { BackButton } from "./BackButton";
export { Balance } from "./Balance";
export { ChildFrame } from "./ChildFrame";
export { ChildPage } from "./ChildPage";
export { SayButton } from "./SayButton";
export { openPicker, SwitchAvatar } from "./SwitchAvatar";
export { TickMark } from "./TickMark";
export { WrenSays } from "./WrenSays";
