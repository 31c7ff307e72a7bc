import { memo } from "react";
import { Text } from "react-native";

import { themedStyles, useTheme } from "../../context/ThemeContext";
import { reusedStyle, typography } from "../../design";

export const Words = memo(function Words({
  variant = "body",
  tone = "text",
  heading,
  center,
  grow,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Text
      {...(heading && { role: "heading", "aria-level": Number(heading) })}
      style={[
        styles.words,
        styles[variant],
        inkOf(colors[tone]),
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
});

const inkOf = reusedStyle((color) => ({ color }));

const useStyles = themedStyles(() => ({
  ...typography,
  words: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  center: { textAlign: "center" },
  grow: { flex: 1 },
}));
