import { DefaultTheme, ThemeProvider } from "expo-router";
import { useMemo } from "react";

import { FamilyTasks, Stack } from "../components/shell";
import { ToastHost } from "../components/ui";
import { useUser } from "../context/DeviceContext";
import { useTheme } from "../context/ThemeContext";

export { CrashScreen as ErrorBoundary } from "../components/shell";

export default function RootLayout() {
  const user = useUser();
  const hasFamily = Boolean(user?.familyId);
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={!user}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
        <Stack.Protected guard={Boolean(user) && !hasFamily}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={!hasFamily}>
          <Stack.Screen name="join" />
        </Stack.Protected>
        <Stack.Protected guard={hasFamily}>
          <Stack.Screen name="parent" />
          <Stack.Screen name="who" />
          {/* A sideways drag on a child's screen must not swipe it away. */}
          <Stack.Screen name="child/[childId]" options={{ gestureEnabled: false }} />
        </Stack.Protected>
      </Stack>
      <FamilyTasks />
      <ToastHost />
    </ThemeProvider>
  );
}
