import { Navigator, Stack as FullStack, TabRouter } from "expo-router";
import { use, useState } from "react";
import { StyleSheet, View } from "react-native";

import { InFrontContext } from "../../context/InFrontContext";

// A browser has no transitions or gestures to gain from the full navigators, and they lay a screen
// out afresh each time it is uncovered.
export const Stack = bareNavigator();
export const Tabs = bareNavigator(TabRouter);

function bareNavigator(router) {
  function BareNavigator({ children, layout = asItIs, screenLayout = asItIs }) {
    return (
      <Navigator router={router}>
        {children}
        <Screens layout={layout} screenLayout={screenLayout} />
      </Navigator>
    );
  }
  return Object.assign(BareNavigator, { Screen: Navigator.Screen, Protected: FullStack.Protected });
}

function asItIs({ children }) {
  return children;
}

function Screens({ layout, screenLayout }) {
  const { state, navigation, descriptors, NavigationContent } = Navigator.useContext();
  const children = (
    <View style={styles.fill}>
      {state.routes.map(({ key }, index) => (
        <Layer key={key} isOnTop={index === state.index}>
          {screenLayout({ children: descriptors[key].render() })}
        </Layer>
      ))}
    </View>
  );
  return <NavigationContent>{layout({ state, navigation, children })}</NavigationContent>;
}

function Layer({ isOnTop, children }) {
  const isInFront = use(InFrontContext) && isOnTop;
  const [hasShown, setHasShown] = useState(isOnTop);
  if (isOnTop && !hasShown) setHasShown(true);
  if (!hasShown) return null;
  return (
    <View aria-hidden={!isOnTop} style={[styles.layer, !isOnTop && styles.covered]}>
      <InFrontContext value={isInFront}>{children}</InFrontContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { position: "absolute", inset: 0, contain: "strict" },
  covered: { zIndex: -1, contentVisibility: "hidden" },
});
