import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { radius, sizes, space } from "../../design";
import { Column, Emoji, Icon, Meter, Row, Touchable, Words } from "../ui";

/** A named figure over a bar that is `share` full. */
export function ShareRow({ emoji, title, detail, figure, share, tone, ...rest }) {
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Frame accessible style={styles.row} {...rest}>
      <Emoji emoji={emoji} size={30} />
      <Column grow gap="xs">
        <Row gap="sm" align="baseline">
          <Row grow wrap gap="none" align="baseline">
            <Words variant="strong" style={styles.title}>
              {title}
            </Words>
            <Words variant="note" tone="muted">
              {detail}
            </Words>
          </Row>
          <Words variant="strong">{figure}</Words>
        </Row>
        <Meter value={share} tone={tone} />
      </Column>
      {rest.onPress && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: sizes.target,
    borderRadius: radius.sm,
  },
  title: { marginEnd: space.sm },
});
