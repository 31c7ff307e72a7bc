import { useLayout } from "../../hooks/useLayout";

const BUTTONS_WIDTH = 170;
const LETTER_WIDTH = 14;

/** The size of a title in the band, or null for one so long that it must scroll with the steps. */
export function useBandTitleSize(title) {
  const { width, fontScale, isShort } = useLayout();
  const room = isShort ? width / 3 : width - BUTTONS_WIDTH;
  const lines = (title.length * LETTER_WIDTH * fontScale) / room;
  if (lines <= 1) return "title";
  return lines * fontScale <= 2 ? "step" : null;
}
