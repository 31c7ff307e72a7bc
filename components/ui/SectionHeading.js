import { StyleSheet } from "react-native";

import { space } from "../../design";
import { Row } from "./Stack";
import { Words } from "./Words";

export function SectionHeading({ title, action }) {
  return (
    <Row wrap gap="sm" justify="space-between">
      <Words variant="section" heading={2}>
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

// The action keeps its full touch target without making the heading taller.
const styles = StyleSheet.create({ action: { maxWidth: "100%", marginVertical: -space.md } });
