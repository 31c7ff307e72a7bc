import { useLayout } from "../../hooks/useLayout";
import { Grid } from "../ui";

export function CardGrid(props) {
  const { isRoomy } = useLayout();
  return <Grid minWidth={isRoomy ? 240 : 136} maxColumns={4} {...props} />;
}
