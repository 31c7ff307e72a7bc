import { useState } from "react";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { fonts, radius, sizes, space, textScale } from "../../design";

// Safari on a phone zooms the page in on any input with smaller text.
const INPUT_TEXT_SIZE = 16;

export function InputBox({ error, style, children }) {
  const styles = useInputStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.box, style, isFocused && styles.focused, Boolean(error) && styles.wrong]}
    >
      {children}
    </View>
  );
}

export const useInputStyles = themedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  wrong: { borderColor: colors.danger, outlineColor: colors.danger },
  control: {
    flex: 1,
    justifyContent: "center",
    minWidth: 0,
    minHeight: sizes.field - 2,
    paddingHorizontal: space.md,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  text: { color: colors.text, fontFamily: fonts.regular, fontSize: INPUT_TEXT_SIZE * textScale },
}));
