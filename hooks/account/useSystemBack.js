import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** Android's back button does what the page's own does, so it goes back a step, not out of the app. */
export function useSystemBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== "android") return;
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [onBack]),
  );
}
