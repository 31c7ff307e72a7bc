import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

/** Metro runs a module only when one of its exports is first used, so this uses them early. */
export function startLibraries() {
  return [Animated.View, useAnimatedStyle, Gesture.Pan(), GestureDetector];
}
