import { Fredoka_600SemiBold } from "@expo-google-fonts/fredoka/600SemiBold";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { Platform } from "react-native";

export const fontFiles = { Fredoka_600SemiBold, Nunito_600SemiBold, Nunito_800ExtraBold };

// A browser would draw letters that these fonts lack in a serif.
function family(name) {
  return Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });
}

export const fonts = {
  display: family("Fredoka_600SemiBold"),
  regular: family("Nunito_600SemiBold"),
  bold: family("Nunito_800ExtraBold"),
};
