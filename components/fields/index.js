export { ColorField } from "./ColorField";
export { EmojiField } from "./EmojiField";
export { EmojiPicker } from "./EmojiPicker";
export { Field } from "./Field";
export { FieldFrame } from "./FieldFrame";
export { Input } from "./Input";
export { DateField, TimeField } from "./MomentField";
export { Stepper } from "./Stepper";
export { TextField } from "./TextField";
