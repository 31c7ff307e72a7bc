export const motion = {
  instant: 100,
  quick: 150,
  steady: 220,
  slow: 300,
  pressScale: 0.98,
  doubleTap: 400,
};
