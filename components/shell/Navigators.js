import { Stack } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { use } from "react";

import { InFrontContext } from "../../context/InFrontContext";
import { useLayout } from "../../hooks/useLayout";
import { DoubleTapGuard, TabBar } from "../ui";
import { ScreenScope } from "./ScreenScope";

/** A stack over a group of tabs. */
export function FamilyStack({ children }) {
  return (
    <Stack
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={stackScreen}
    >
      <Stack.Screen name="(tabs)" />
      {children}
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
      screenLayout={tabScreen}
      tabBar={renderBar}
    >
      {tabs.map(({ key }) => (
        <Tabs.Screen key={key} name={key} />
      ))}
    </Tabs>
  );
}

function tabScreen({ children }) {
  return <ScreenScope>{children}</ScreenScope>;
}

function stackScreen({ children }) {
  return (
    <ScreenScope>
      {children}
      <GuardOnArrival />
    </ScreenScope>
  );
}

// A double tap on a card, Back or Save must not press what the next screen has in that place.
function GuardOnArrival() {
  return use(InFrontContext) ? <DoubleTapGuard /> : null;
}
