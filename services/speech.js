import { speak, stop } from "expo-speech";

const FOR_SMALL_EARS = { rate: 0.9, pitch: 1.1 };

// No language is named: steps are in whatever the family speaks, which the device's voice knows best.
export async function sayAloud(words) {
  await hush();
  speak(words, FOR_SMALL_EARS);
}

export function hush() {
  return stop().catch(() => {});
}
