const USUAL_ROOT_SIZE = 16;

// A browser's text-size setting leaves pixel sizes alone, so the type scale applies it.
export const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;
