import { use } from "react";
import { StyleSheet, View } from "react-native";

import { InFrontContext } from "../../context/InFrontContext";
import { useLayout } from "../../hooks/useLayout";
import { DoubleTapGuard, TabBar } from "../ui";
import { Stack, Tabs } from "./platformNavigators";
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

/** `tabs` are TabBar's, each with its route's `name`. */
export function FamilyTabs({ tabs, Bar = TabBar }) {
  const { isWide } = useLayout();

  // Not the navigator's own bar: moving that one aside on rotation resets each tab's scrolling.
  function withBar({ state, navigation, children }) {
    return (
      <View style={isWide ? styles.besideRail : styles.fill}>
        {children}
        <Bar tabs={tabs} selected={state.routes[state.index].name} onSelect={navigation.navigate} />
      </View>
    );
  }

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={tabScreen}
      layout={withBar}
      tabBar={() => null}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  besideRail: { flex: 1, flexDirection: "row-reverse" },
});
