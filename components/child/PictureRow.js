import { StyleSheet, View } from "react-native";

import { formatSigned } from "../../utils/format";
import { EmojiTile, Row, Words } from "../ui";
import { TickMark } from "./TickMark";

/** Steps or routines as pictures. Past `most`, it shows those around the first not ticked and counts the rest. */
export function PictureRow({
  items,
  most,
  size,
  tickedIds = [],
  round,
  tone = "neutral",
  ...rest
}) {
  const count = items.length > most ? most - 1 : items.length;
  const firstLeft = items.findIndex(({ id }) => !tickedIds.includes(id));
  const start = Math.max(0, Math.min(firstLeft - 1, items.length - count));
  return (
    <Row aria-hidden wrap gap="sm" {...rest}>
      {items.slice(start, start + count).map(({ id, icon }) => (
        <EmojiTile
          key={id}
          emoji={icon}
          size={size}
          round={round}
          tone={tickedIds.includes(id) ? "good" : tone}
        >
          {tickedIds.includes(id) && <TickMark size={size * 0.4} style={styles.tick} />}
        </EmojiTile>
      ))}
      {count < items.length && (
        <View style={[styles.more, { minWidth: size }]}>
          <Words variant="childLabel" tone="muted">
            {formatSigned(items.length - count)}
          </Words>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tick: { position: "absolute", right: -4, bottom: -4 },
  more: { alignItems: "center" },
});
