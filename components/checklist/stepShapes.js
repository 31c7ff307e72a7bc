import { space } from "../../design";

export const MARK = 44;

/** A step card's padding and border together. */
export const EDGE = space.md + 2;

// `beside` puts the words between the picture and the mark; otherwise they go below, at full width.
export const STEP_SHAPES = {
  snug: { picture: 56, words: "childLabel", beside: true },
  row: { picture: 64, words: "step", beside: true, timerUnderWords: true },
  tall: { picture: 88, words: "step", beside: true, timerUnderWords: true },
  stacked: { picture: 64, words: "childLabel" },
  smallTile: { picture: 104, words: "step", centred: true },
  tile: { picture: 128, words: "title", longWords: "step", centred: true },
  poster: { picture: 200, words: "title", longWords: "step", centred: true },
};
