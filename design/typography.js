import { fonts } from "./fonts";
import { textScale } from "./textScale";

function face(fontFamily, size, leading) {
  return { fontFamily, fontSize: size * textScale, lineHeight: leading * textScale };
}

export const typography = {
  hero: face(fonts.display, 64, 70),
  display: face(fonts.display, 36, 43),
  title: face(fonts.display, 28, 34),
  step: face(fonts.display, 22, 27),
  childLabel: face(fonts.display, 17, 21),
  section: face(fonts.bold, 17, 23),
  lead: face(fonts.regular, 17, 24),
  strong: face(fonts.bold, 15, 21),
  body: face(fonts.regular, 15, 21),
  label: face(fonts.bold, 13, 18),
  note: face(fonts.regular, 13, 18),
  caption: face(fonts.bold, 12, 16),
};
