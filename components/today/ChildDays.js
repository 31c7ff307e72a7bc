import { useDeferredValue } from "react";

import { useQuickStart } from "../../hooks/today/useQuickStart";
import { useListed } from "../../hooks/useRecords";
import { NoChildren } from "../children";
import { Column, Grid } from "../ui";
import { ChildDay } from "./ChildDay";
import { QuickStart } from "./QuickStart";

const IN_FIRST_PAINT = 2;

export function ChildDays() {
  const children = useListed("children");
  const guide = useQuickStart();
  const shownCount = useDeferredValue(Infinity, IN_FIRST_PAINT);
  if (children.length === 0) return <NoChildren />;
  return (
    <Grid minWidth={330} maxColumns={guide.next || children.length > 1 ? 2 : 1}>
      {guide.next && (
        <Column>
          <QuickStart {...guide} />
        </Column>
      )}
      {children.slice(0, shownCount).map((child) => (
        <Column key={child.id}>
          <ChildDay child={child} />
        </Column>
      ))}
    </Grid>
  );
}
