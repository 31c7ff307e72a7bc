import { useTheme } from "../../context/ThemeContext";
import { reusedStyle, tones } from "../../design";

const fillOf = reusedStyle((backgroundColor) => ({ backgroundColor }));

// `fill` is a style for the ground; `ink` is a tone for the Words and Icon on it.
export function useTone(tone) {
  const { colors } = useTheme();
  if (tone === "plain") return { fill: null, ink: "text" };
  if (tone === "link") return { fill: null, ink: "accent" };
  return { fill: fillOf(colors[tones[tone].ground]), ink: tones[tone].ink };
}
