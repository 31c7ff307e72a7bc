const clips = new Map();
let speaker;

/** A browser refuses sound and vibration until the page has been touched. */
export function mayMakeNoise() {
  return navigator.userActivation?.hasBeenActive ?? true;
}

// Web Audio, because Safari lets an <audio> element start only from a tap, and a timer ends without one.
export async function playSound(source, rate) {
  if (!clips.has(source)) {
    const bytes = await (await fetch(source)).arrayBuffer();
    speaker ??= new AudioContext();
    clips.set(source, await speaker.decodeAudioData(bytes));
  }
  const voice = new AudioBufferSourceNode(speaker, {
    buffer: clips.get(source),
    playbackRate: rate,
  });
  voice.connect(speaker.destination);
  voice.start();
  await speaker.resume();
}
