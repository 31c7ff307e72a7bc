import { logoDrawing } from "../../design/drawings";
import { Drawing } from "./Drawing";

export function Logo({ size = 96, ...rest }) {
  return <Drawing markup={logoDrawing} size={size} {...rest} />;
}
