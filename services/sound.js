import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

const players = new Map();

export function mayMakeNoise() {
  return true;
}

/** A `rate` of 2 is an octave up. */
export async function playSound(source, rate) {
  // The family's music plays on, and the silent switch is obeyed.
  if (players.size === 0) {
    await setAudioModeAsync({ interruptionMode: "mixWithOthers", playsInSilentMode: false });
  }
  if (!players.has(source)) players.set(source, createAudioPlayer(source));
  const player = players.get(source);
  player.shouldCorrectPitch = false;
  player.setPlaybackRate(rate);
  await player.seekTo(0);
  player.play();
}
