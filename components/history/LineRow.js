import { StyleSheet, View } from "react-native";

import { space } from "../../design";
import { formatSigned } from "../../utils/format";
import { Emoji, Words } from "../ui";
import { detailOf, pictureOf, titleOf } from "./lineWords";

const WAITING = ["waiting", "pending"];

export function LineRow({ line, date }) {
  return (
    <View accessible style={styles.row}>
      <Emoji emoji={pictureOf(line)} size={28} />
      <View style={styles.words}>
        <Words variant="strong">{titleOf(line)}</Words>
        <Words variant="note" tone={WAITING.includes(line.outcome) ? "coin" : "muted"}>
          {detailOf(line, date)}
        </Words>
      </View>
      {line.coins !== 0 && (
        <Words variant="childLabel" tone={line.coins > 0 ? "primary" : "text"}>
          {formatSigned(line.coins)}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
