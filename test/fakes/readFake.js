/** Fake tokens and receipts are plain JSON, so anything else counts as forged. */
export function readFake(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
