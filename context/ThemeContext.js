import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import { themeFor } from "../design";

const ThemeContext = createContext(themeFor("light"));

export function ThemeProvider({ appearance = "system", children }) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  return <ThemeContext value={themeFor(scheme)}>{children}</ThemeContext>;
}

export function ChildTheme({ color, children }) {
  const { scheme } = useTheme();
  return <ThemeContext value={themeFor(scheme, color)}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const { colors } = useTheme();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors);
  };
}
