import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

const players = new Map();

export function mayMakeNoise() {
  return true;
}

/** A `rate` of 2 is an octave up. */
export async function playSound(source, rate) {
  // The family's music plays on, and an iPhone's silent switch is obeyed. Android has a media volume.
  if (players.size === 0) {
    await setAudioModeAsync({
      interruptionMode: "mixWithOthers",
      playsInSilentMode: Platform.OS === "android",
    });
  }
  if (!players.has(source)) players.set(source, createAudioPlayer(source));
  const player = players.get(source);
  player.shouldCorrectPitch = false;
  player.setPlaybackRate(rate);
  await player.seekTo(0);
  player.play();
}
