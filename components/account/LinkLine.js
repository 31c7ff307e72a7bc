import { useLayout } from "../../hooks/useLayout";
import { Button, Row, Words } from "../ui";

/** A quiet sentence that ends in a link. */
export function LinkLine({ message, label, onPress }) {
  const { isLargeText } = useLayout();
  return (
    <Row wrap gap={isLargeText ? "xs" : "none"} justify="center">
      <Words tone="muted" center>
        {message}
      </Words>
      <Button variant="text" label={label} onPress={onPress} />
    </Row>
  );
}
