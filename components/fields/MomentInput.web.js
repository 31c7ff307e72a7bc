import { StyleSheet, unstable_createElement as createElement } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { space } from "../../design";
import { useInputStyles } from "./InputBox";

export function MomentInput({ mode, label, error, value, onChange, onBlur, min, max, clearable }) {
  const { scheme } = useTheme();
  const { control, text } = useInputStyles();
  return createElement("input", {
    type: mode,
    "aria-label": label,
    "aria-invalid": Boolean(error),
    value: value ?? "",
    min,
    max,
    onBlur,
    onChange: (event) => onChange(event.target.value || null),
    style: [
      control,
      text,
      styles.bare,
      clearable && value && styles.besideButton,
      { colorScheme: scheme },
    ],
  });
}

const styles = StyleSheet.create({
  besideButton: { marginEnd: -space.sm, paddingEnd: 0 },
  bare: { borderWidth: 0, boxSizing: "border-box", backgroundColor: "transparent" },
});
