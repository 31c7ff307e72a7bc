import { writeFile } from "node:fs/promises";

const FOLDER = new URL("../assets/sounds/", import.meta.url);
const RATE = 16_000;
const ATTACK_SECONDS = 0.004;
const RELEASE_SECONDS = 0.05;

// An instrument is its partials: [multiple of the pitch, loudness, seconds to fade by two thirds].
const MARIMBA = [
  [1, 1, 0.11],
  [4, 0.25, 0.03],
];
const WOOD = [
  [1, 1, 0.025],
  [2.6, 0.6, 0.012],
  [5.3, 0.3, 0.006],
];
const COIN = [
  [1, 1, 0.09],
  [2.76, 0.3, 0.04],
];
const BELL = [
  [1, 1, 0.35],
  [2, 0.25, 0.2],
  [3, 0.08, 0.1],
];

const [G4, C5, E5, G5, C6, E6, G6, C7] = [67, 72, 76, 79, 84, 88, 91, 96].map(
  (key) => 440 * 2 ** ((key - 69) / 12),
);

// Notes are [start in seconds, pitch]. All are in C major, so sounds that overlap agree.
const SOUNDS = {
  tick: { instrument: MARIMBA, seconds: 0.35, volume: 0.5, notes: [[0, C5]] },
  snap: {
    instrument: WOOD,
    seconds: 0.15,
    volume: 0.5,
    notes: [
      [0, G4],
      [0.03, G5],
    ],
  },
  coins: { instrument: COIN, seconds: 0.75, volume: 0.3, notes: run(0.09, E6, G6, E6, G6, C7) },
  chime: { instrument: BELL, seconds: 1.6, volume: 0.5, notes: run(0.3, G5, E5, C6) },
  fanfare: {
    instrument: MARIMBA,
    seconds: 1.15,
    volume: 0.7,
    notes: [...run(0.11, G4, C5, E5, G5), [0.55, E5], [0.68, C5], [0.68, G5], [0.68, C6]],
  },
};

function run(gap, ...pitches) {
  return pitches.map((pitch, index) => [index * gap, pitch]);
}

function strike(instrument, pitch, time) {
  if (time < 0) return 0;
  const tone = instrument.reduce(
    (sum, [multiple, loudness, fade]) =>
      sum + loudness * Math.exp(-time / fade) * Math.sin(2 * Math.PI * pitch * multiple * time),
    0,
  );
  return tone * Math.min(1, time / ATTACK_SECONDS);
}

function perform({ instrument, seconds, volume, notes }) {
  const wave = Array.from({ length: Math.round(seconds * RATE) }, (_, index) => {
    const time = index / RATE;
    const mix = notes.reduce((sum, [at, pitch]) => sum + strike(instrument, pitch, time - at), 0);
    return mix * Math.min(1, (seconds - time) / RELEASE_SECONDS);
  });
  const peak = wave.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return wave.map((sample) => Math.round((sample / peak) * volume * 0x7fff));
}

/** 16-bit mono PCM. */
function toWav(samples) {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write("RIFF....WAVEfmt ");
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write("data", 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, 44 + index * 2));
  return file;
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  await writeFile(new URL(`${name}.wav`, FOLDER), toWav(perform(sound)));
}
