import { Row } from "./Stack";
import { Words } from "./Words";

export function SectionHeading({ title, level = 2, action, style }) {
  return (
    <Row wrap gap="sm" justify="space-between" style={style}>
      <Words variant="section" heading={level}>
        {title}
      </Words>
      {action}
    </Row>
  );
}
