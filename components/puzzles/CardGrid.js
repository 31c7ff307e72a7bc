import { useLayout } from "../../hooks/useLayout";
import { Grid } from "../ui";

export function CardGrid(props) {
  const { isWide, isShort } = useLayout();
  return <Grid minWidth={isWide && !isShort ? 200 : 136} maxColumns={4} {...props} />;
}
