import { useEffect } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

const AFTER_PAINT_MS = 200;

/** Runs the game's heaviest libraries while the child is still choosing a puzzle. */
export function useGameWarmUp() {
  useEffect(() => {
    const timer = setTimeout(loadLibraries, AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
}

// A module runs when one of its exports is first named.
function loadLibraries() {
  return [Animated.View, useAnimatedStyle, Gesture.Pan(), GestureDetector];
}
