import { render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ChildTheme, ThemeProvider } from "../context/ThemeContext.js";
import "../locales/index.js";

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export function renderThemed(element, { appearance = "light", color } = {}) {
  function Providers({ children }) {
    return (
      <SafeAreaProvider initialMetrics={PHONE}>
        <ThemeProvider appearance={appearance}>
          <ChildTheme color={color}>{children}</ChildTheme>
        </ThemeProvider>
      </SafeAreaProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
