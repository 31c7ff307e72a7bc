import { Navigator, Stack as FullStack, TabRouter } from "expo-router";
import { use, useDeferredValue, useState } from "react";
import { View } from "react-native";

import { InFrontContext } from "../../context/InFrontContext";
import { themedStyles } from "../../context/ThemeContext";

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

// NavigationContent throws unless it renders along with its Navigator, so no other hook goes here.
function Screens({ layout, screenLayout }) {
  const { state, navigation, descriptors, NavigationContent } = Navigator.useContext();
  const children = <Layers {...{ state, descriptors, screenLayout }} />;
  return <NavigationContent>{layout({ state, navigation, children })}</NavigationContent>;
}

function Layers({ state, descriptors, screenLayout }) {
  const styles = useStyles();
  return (
    <View style={styles.fill}>
      {state.routes.map(({ key }, index) => (
        <Layer key={key} place={placeOf(index, state)}>
          {screenLayout({ children: descriptors[key].render() })}
        </Layer>
      ))}
    </View>
  );
}

// The screen that Back leads to stays painted, so that it shows at once.
function placeOf(index, state) {
  if (index === state.index) return "top";
  return state.type === "stack" && index === state.index - 1 ? "beneath" : "away";
}

function Layer({ place, children }) {
  const styles = useStyles();
  const isOnTop = place === "top";
  const isInFront = use(InFrontContext) && isOnTop;
  // Painting a screen beneath, or changing its `inert`, can wait until the top one is painted.
  const settled = useDeferredValue(place);
  const isAway = (place === "beneath" ? settled : place) === "away";
  const [hasShown, setHasShown] = useState(isOnTop);
  if (isOnTop && !hasShown) setHasShown(true);
  if (!hasShown) return null;
  return (
    <View
      aria-hidden={!isOnTop}
      testID="screen"
      inert={isAway || settled === "beneath"}
      style={[styles.layer, isAway && styles.away]}
    >
      <InFrontContext value={isInFront}>{children}</InFrontContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  layer: { position: "absolute", inset: 0, contain: "strict", backgroundColor: colors.page },
  away: { zIndex: -1, contentVisibility: "hidden" },
}));
