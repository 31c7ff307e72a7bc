import { StyleSheet } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Coin } from "../art";
import { Card, Emoji, Row, Words } from "../ui";

/** A row of tiles, each { value, label, emoji?, onPress? }. With no emoji, the picture is a coin. */
export function Figures({ figures }) {
  const { fontScale, isNarrow } = useLayout();
  const isCrowded =
    figures.some(({ value }) => value.length > (isNarrow ? 3 : 5)) && figures.length > 2;
  return (
    <Row wrap gap="sm" align="stretch" testID="figures">
      {figures.map(({ value, label, emoji, onPress }) => (
        <Card
          key={label}
          accessible
          padding="md"
          gap="none"
          onPress={onPress}
          style={[styles.tile, isNarrow && styles.narrow, { flexBasis: 88 * fontScale }]}
        >
          <Row wrap gap="xs">
            {emoji ? <Emoji emoji={emoji} size={20} /> : <Coin size={20} />}
            <Words variant={isCrowded ? "childLabel" : "step"}>{value}</Words>
          </Row>
          <Words variant="note" tone="muted">
            {label}
          </Words>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 }, narrow: { paddingEnd: space.xs } });
