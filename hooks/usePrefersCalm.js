import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

// Asked once for the whole app, so a celebration has the answer on its first frame.
const useMotionSetting = create(() => ({ isReduced: false }));

function remember(isReduced) {
  useMotionSetting.setState({ isReduced });
}

AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener("reduceMotionChanged", remember);

export function usePrefersCalm() {
  return useMotionSetting((setting) => setting.isReduced);
}
