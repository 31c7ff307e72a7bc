import { useLayout } from "../../hooks/useLayout";
import { Column, Grid, Row } from "../ui";

/** `main` leads; the other `cards` follow it, or sit beside it on a screen turned sideways. */
export function DayPlan({ main, cards, after }) {
  const { isWide, isLandscape, isLargeText } = useLayout();
  if (isWide && isLandscape && !isLargeText && cards.length > 0) {
    return (
      <Row align="flex-start" gap="xl">
        <Column grow>{main}</Column>
        <Column grow>
          {cards}
          {after}
        </Column>
      </Row>
    );
  }
  return (
    <>
      {main}
      {cards.length > 0 && (
        <Grid minWidth={320} maxColumns={Math.min(2, cards.length)}>
          {cards}
        </Grid>
      )}
      {after}
    </>
  );
}
