import { useLayout } from "../../hooks/useLayout";
import { Column, Emoji, Row } from "../ui";

/** A picture, words and a badge in a row. Large text gets the card's whole width, below the two. */
export function CardHeading({ emoji, badge, children }) {
  const { isLargeOnPhone: isStacked } = useLayout();
  const words = (
    <Column gap="none" grow={!isStacked}>
      {children}
    </Column>
  );
  return (
    <>
      <Row justify="space-between">
        <Emoji emoji={emoji} size={54} />
        {!isStacked && words}
        {badge}
      </Row>
      {isStacked && words}
    </>
  );
}
