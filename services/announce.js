import { AccessibilityInfo } from "react-native";

export function announce(message) {
  AccessibilityInfo.announceForAccessibility(message);
}
