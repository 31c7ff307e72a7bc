import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Wren } from "../art";
import { Column, Row, Words } from "../ui";
import { SayButton } from "./SayButton";

const WIDEST = 620;

/** The wren with a speech bubble, which a child who can't read yet can have read out. */
export function WrenSays({ message, detail, pose = "standing", centred, children }) {
  const styles = useStyles();
  const { fontScale, isLargeText, isRoomy, isLargeOnPhone: isStacked } = useLayout();
  const wren = <Wren pose={pose} size={64} />;
  const speaker = <SayButton tone="plain" words={[message, detail].filter(Boolean).join(" ")} />;
  const words = (
    <Column gap="xs" grow style={styles.words}>
      <Words variant={isRoomy && !isLargeText ? "step" : "childLabel"}>{message}</Words>
      {detail ? <Words variant="lead">{detail}</Words> : null}
      {children}
    </Column>
  );

  return isStacked ? (
    <Column gap="xs">
      <Row justify="space-between">
        {wren}
        {speaker}
      </Row>
      <Row style={[styles.bubble, styles.wordsOnly]}>{words}</Row>
    </Column>
  ) : (
    <Row style={[styles.speech, { maxWidth: WIDEST * fontScale }, centred && styles.centred]}>
      {wren}
      <Row gap="none" grow style={styles.bubble}>
        <View style={styles.tail} />
        {words}
        {speaker}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  speech: { width: "100%" },
  centred: { alignSelf: "center" },
  bubble: {
    minHeight: sizes.childTarget,
    borderRadius: radius.xl,
    backgroundColor: colors.coinSoft,
  },
  wordsOnly: { paddingEnd: space.md },
  words: { paddingVertical: space.md, paddingStart: space.lg, paddingEnd: space.xs },
  tail: {
    position: "absolute",
    top: "50%",
    left: -6,
    width: 16,
    height: 16,
    marginTop: -8,
    borderRadius: 3,
    backgroundColor: colors.coinSoft,
    transform: [{ rotate: "45deg" }],
  },
}));
