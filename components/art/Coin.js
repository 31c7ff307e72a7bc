import { coinDrawing } from "../../design/drawings";
import { Drawing } from "./Drawing";

export function Coin({ size = 20, ...rest }) {
  return <Drawing markup={coinDrawing} size={size} {...rest} />;
}
