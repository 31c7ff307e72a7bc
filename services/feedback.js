import * as Haptics from "expo-haptics";

import chime from "../assets/sounds/chime.wav";
import coins from "../assets/sounds/coins.wav";
import fanfare from "../assets/sounds/fanfare.wav";
import snap from "../assets/sounds/snap.wav";
import tick from "../assets/sounds/tick.wav";
import { mayMakeNoise, playSound } from "./sound";

const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11, 12];

const CUES = {
  tick: { source: tick, buzz: tap },
  snap: { source: snap, buzz: tap },
  coins: { source: coins, buzz: flourish },
  chime: { source: chime, buzz: flourish },
  fanfare: { source: fanfare, buzz: flourish },
};

/** Never fails: a sound or a haptic that can't be had must not spoil what it celebrates. */
export function giveFeedback(cue, { sound, haptics, rise = 0 }) {
  if (!mayMakeNoise()) return;
  const { source, buzz } = CUES[cue];
  const semitones = MAJOR_SCALE[Math.round(rise * (MAJOR_SCALE.length - 1))];
  Promise.allSettled([sound && playSound(source, 2 ** (semitones / 12)), haptics && buzz()]);
}

function tap() {
  return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

function flourish() {
  return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
