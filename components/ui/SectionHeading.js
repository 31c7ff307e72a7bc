import { StyleSheet } from "react-native";

import { space } from "../../design";
import { Row } from "./Stack";
import { Words } from "./Words";

export function SectionHeading({ title, level = 2, action, style }) {
  return (
    <Row wrap gap="sm" justify="space-between" style={style}>
      <Words variant="section" heading={level}>
        {title}
      </Words>
      {action ? (
        <Row gap="xs" style={styles.action}>
          {action}
        </Row>
      ) : null}
    </Row>
  );
}

// The action keeps its full touch target without making the heading much taller.
const styles = StyleSheet.create({ action: { maxWidth: "100%", marginVertical: -space.xs } });
