import { useLayout } from "../../hooks/useLayout";
import { Grid } from "../ui";

const CAPTION_WIDTH = 105;

export function CardGrid(props) {
  const { isRoomy, fontScale } = useLayout();
  // A Grid widens with the text, but a card is nearly all photo, which needs no more room.
  const minWidth = Math.max((isRoomy ? 240 : 136) / fontScale, CAPTION_WIDTH);
  return <Grid minWidth={minWidth} maxColumns={4} {...props} />;
}
