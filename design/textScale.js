// Phones enlarge text themselves, so sizes go to them as designed.
export const textScale = 1;
