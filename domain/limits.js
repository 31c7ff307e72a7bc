export const LIMITS = {
  childName: 30,
  title: 60,
  note: 200,
  steps: 40,
  stepSeconds: 2 * 60 * 60,
  ticksInRun: 400,
  coinValue: 50,
  price: 9999,
  entryText: 10_000,
  // Room for the longest entry in the widest characters, sealed and in base64.
  ciphertext: 90_000,
  batchMutations: 200,
  bodyBytes: 1_000_000,
  imageBytes: 10 * 1024 * 1024,
  imagePixels: 50_000_000,
  storedImageSide: 1200,
};

export const PIECE_COUNTS = [9, 16, 25];
export const SECRET_PICTURES = 3;
export const CHILD_COLORS = ["coral", "teal", "violet", "leaf", "sky", "rose", "amber", "slate"];
