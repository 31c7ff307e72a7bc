import { useListed } from "../../hooks/useRecords";
import { NoChildren } from "../children";
import { Grid } from "../ui";
import { ChildDay } from "./ChildDay";

export function ChildDays() {
  const children = useListed("children");
  if (children.length === 0) return <NoChildren />;
  return (
    <Grid minWidth={330} maxColumns={Math.min(children.length, 3)}>
      {children.map((child) => (
        <ChildDay key={child.id} child={child} />
      ))}
    </Grid>
  );
}
