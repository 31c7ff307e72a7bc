import { memo } from "react";
import { StyleSheet, Text } from "react-native";

import art from "../../assets/emoji/art.json";
import { plainEmoji } from "../../constants/emojiCatalogue";
import { svg } from "../../design/drawings";
import { Drawing } from "../art";

export const Emoji = memo(function Emoji({ emoji, size = 24, label, style }) {
  const shapes = art[plainEmoji(emoji)];
  if (shapes)
    return <Drawing markup={svg("0 0 32 32", shapes)} size={size} label={label} style={style} />;

  return (
    <Text
      {...(label ? { role: "img", "aria-label": label } : { "aria-hidden": true })}
      allowFontScaling={false}
      style={[styles.system, { minWidth: size, fontSize: size * 0.8, lineHeight: size }, style]}
    >
      {emoji}
    </Text>
  );
});

const styles = StyleSheet.create({ system: { textAlign: "center", userSelect: "none" } });
