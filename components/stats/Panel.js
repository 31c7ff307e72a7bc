import { StyleSheet } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Card, Row, Words } from "../ui";

const NARROWEST_TITLE = 100;

/** A titled card. `note` says which days it covers, and `action` sits at the end of the title's line. */
export function Panel({ title, note, action, children, ...rest }) {
  const flexBasis = NARROWEST_TITLE * useLayout().fontScale;
  return (
    <Card style={styles.stretch} {...rest}>
      <Row wrap justify="flex-end">
        <Row wrap gap="none" align="baseline" style={[styles.stretch, { flexBasis }]}>
          <Words variant="section" heading={2} style={styles.title}>
            {title}
          </Words>
          {note ? (
            <Words variant="note" tone="muted">
              {note}
            </Words>
          ) : null}
        </Row>
        {action}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  stretch: { flexGrow: 1 },
  title: { marginEnd: space.sm },
});
