export const sizes = {
  target: 44,
  childTarget: 56,
  field: 48,
  lip: 4,
  sheet: 480,
  form: 720,
  content: 1120,
};

export const breakpoints = { narrow: 380, wide: 768, short: 500, largeText: 1.3 };
