import { wrenDrawings } from "../../design/drawings";
import { Drawing } from "./Drawing";

export function Wren({ pose = "standing", size = 96, ...rest }) {
  return <Drawing markup={wrenDrawings[pose]} size={size} {...rest} />;
}
