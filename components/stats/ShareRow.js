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
        <Row wrap gap="none" align="baseline">
          <Words variant="strong" style={styles.spaced}>
            {title}
          </Words>
          <Row wrap gap="none" align="baseline" style={styles.numbers}>
            <Words variant="note" tone="muted" style={styles.spaced}>
              {detail}
            </Words>
            <Words variant="strong" style={styles.figure}>
              {figure}
            </Words>
          </Row>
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
  spaced: { marginEnd: space.sm },
  numbers: { flexGrow: 1 },
  figure: { marginStart: "auto" },
});
