import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

/** A module runs when one of its exports is first named. */
export function startLibraries() {
  return [Animated.View, useAnimatedStyle, Gesture.Pan(), GestureDetector];
}
