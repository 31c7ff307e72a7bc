import { Linking } from "react-native";

export function openSystemSettings() {
  return Linking.openSettings();
}
