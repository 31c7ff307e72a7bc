import { StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Column, Emoji, Row, Words } from "../ui";

const NOTCH = 16;

const LOOKS = {
  pending: { paper: "coinSoft", ink: "coin" },
  fulfilled: { paper: "primarySoft", ink: "primary" },
  declined: { paper: "sunken", ink: "text" },
};

/** `children` go on the stub. `ground` is the colour behind the ticket, which shows in its notches. */
export function Ticket({ emoji, title, status, message, ground = "page", children, ...rest }) {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { paper, ink } = LOOKS[status];
  const notch = [styles.notch, { backgroundColor: colors[ground] }];

  return (
    <View style={[styles.ticket, { backgroundColor: colors[paper] }]} {...rest}>
      <Row grow wrap={isLargeText} style={styles.face}>
        <Emoji emoji={emoji} size={40} />
        <Column grow={!isLargeText} gap="none" style={styles.words}>
          <Words variant="childLabel" tone={ink}>
            {title}
          </Words>
          <Words tone={ink}>{message}</Words>
        </Column>
      </Row>
      <View style={styles.tear}>
        <View style={notch} />
        <View style={[styles.perforation, { borderColor: colors[ink] }]} />
        <View style={notch} />
      </View>
      <View style={styles.stub}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { flexDirection: "row", flexGrow: 1, borderRadius: radius.lg },
  face: { paddingVertical: space.md, paddingStart: space.lg },
  words: { maxWidth: "100%" },
  tear: { alignItems: "center", gap: space.xs, marginVertical: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.pill },
  // A border on all four sides, since iOS dashes no other kind.
  perforation: { flexGrow: 1, borderWidth: 1, borderStyle: "dashed", opacity: 0.25 },
  stub: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.childTarget,
    marginEnd: space.sm,
  },
});
