import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Appearance, View } from "react-native";

import { DeviceContext, usePreference } from "../../context/DeviceContext";
import { themedStyles, ThemeProvider, useTheme } from "../../context/ThemeContext";
import { useStartup } from "../../hooks/useStartup";
import { Blank } from "../ui";
import { CrashScreen } from "./CrashScreen";

SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until fonts and storage are open. */
export function Startup({ children }) {
  const { t } = useTranslation("shell");
  const { device, error, isInOtherTab, reopen } = useStartup();

  if (isInOtherTab || error) {
    return (
      <ThemeProvider>
        <Backdrop>
          {error ? (
            <CrashScreen error={error} retry={reopen} />
          ) : (
            <Blank
              pose="sleeping"
              level={1}
              title={t("otherTab.title")}
              message={t("otherTab.message")}
              action={{ label: t("otherTab.action"), onPress: reopen }}
            />
          )}
        </Backdrop>
      </ThemeProvider>
    );
  }
  if (!device) return null;

  return (
    <DeviceContext value={device}>
      <ChosenTheme>
        <Backdrop>{children}</Backdrop>
      </ChosenTheme>
    </DeviceContext>
  );
}

function ChosenTheme({ children }) {
  const [appearance] = usePreference("appearance");
  useEffect(() => {
    // For a phone's own pickers and share sheet. A browser has no such call.
    Appearance.setColorScheme?.(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

function Backdrop({ children }) {
  const { isDark } = useTheme();
  const styles = useStyles();
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <View style={styles.backdrop}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.page },
}));
