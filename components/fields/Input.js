import { TextInput } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { useInputStyles } from "./InputBox";

export function Input({ label, error, style, ...rest }) {
  const { colors, scheme } = useTheme();
  const styles = useInputStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      accessibilityHint={error}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      style={[styles.control, styles.text, style]}
      {...rest}
    />
  );
}
