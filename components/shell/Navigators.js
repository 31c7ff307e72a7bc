import { Stack } from "expo-router";
import { Tabs } from "expo-router/js-tabs";

import { useLayout } from "../../hooks/useLayout";
import { TabBar } from "../ui";
import { ScreenScope } from "./ScreenScope";

/** A stack over a group of tabs. */
export function FamilyStack() {
  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={inOwnScope}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

/** `tabs` are TabBar's, each keyed by its route's name. */
export function FamilyTabs({ tabs, Bar = TabBar }) {
  const { isWide } = useLayout();

  function renderBar({ state, navigation }) {
    const items = tabs.map((tab) => ({
      ...tab,
      selected: state.routes[state.index].name === tab.key,
      onPress: () => navigation.navigate(tab.key),
    }));
    return <Bar tabs={items} />;
  }

  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
      screenLayout={inOwnScope}
      tabBar={renderBar}
    >
      {tabs.map(({ key }) => (
        <Tabs.Screen key={key} name={key} />
      ))}
    </Tabs>
  );
}

function inOwnScope({ children }) {
  return <ScreenScope>{children}</ScreenScope>;
}
