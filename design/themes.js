import { childColors, palettes } from "./colors.js";

const themes = new Map();

function darken(hex, amount) {
  const channels = hex.match(/\w\w/g).map((pair) => Math.round(parseInt(pair, 16) * (1 - amount)));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}

function buildTheme(scheme, childColor) {
  const palette = palettes[scheme];
  const isDark = scheme === "dark";
  const [accent, accentSoft] = childColors[childColor]?.[scheme] ?? [
    palette.primary,
    palette.primarySoft,
  ];
  const colors = {
    ...palette,
    accent,
    accentSoft,
    onAccent: isDark ? palette.page : palette.onPrimary,
    accentLip: darken(accent, 0.22),
    accentSoftLip: darken(accentSoft, isDark ? 0.3 : 0.08),
    primaryLip: darken(palette.primary, 0.22),
  };
  return { scheme, isDark, colors };
}

// The same arguments give the same object, which is what style sheets are cached by.
export function themeFor(scheme, childColor) {
  const key = `${scheme}:${childColor}`;
  if (!themes.has(key)) themes.set(key, buildTheme(scheme, childColor));
  return themes.get(key);
}
