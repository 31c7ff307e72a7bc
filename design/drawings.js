// The app's own art as SVG markup, shared by the screens and the script that makes the icons.

const INK = "#2B2622";
const BARK = "#6B3D22";
const FEATHER = "#8A5230";
const CREAM = "#FBE9CC";
const BEAK = "#E8892B";
const RIM = "#E39B12";
const GOLD = "#FFD45E";
const AIR = "#8F8477";

export function svg(viewBox, ...parts) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${parts.join("")}</svg>`;
}

function shape(d, color) {
  return `<path d="${d}" fill="${color}"/>`;
}

function line(d, color, width) {
  return `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function dot(x, y, r, color) {
  return `<circle cx="${x}" cy="${y}" r="${r}" fill="${color}"/>`;
}

function moved(transform, ...parts) {
  return `<g transform="${transform}">${parts.join("")}</g>`;
}

const STAR = "M12 6.5l1.6 3.5 3.8.4-2.8 2.6.8 3.7-3.4-1.9-3.4 1.9.8-3.7-2.8-2.6 3.8-.4z";
const COIN = dot(12, 12, 12, RIM) + dot(12, 12, 9.3, GOLD) + shape(STAR, RIM) + line(STAR, RIM, 1);

const LEGS = line("M52 92v13m-5 0h10M66 92v13m-5 0h10", "#7C4829", 3);
const BODY = [
  shape("M33 70C22 56 14 38 17 23c1-5 8-6 12-3 11 9 19 24 22 40z", FEATHER),
  line("M20 33l12-6M23 43l15-7M28 53l15-7", BARK, 2.4),
  shape(
    "M28 66c0-12 12-16 23-18 3-13 12-20 23-20 14 0 23 11 23 26 0 24-14 41-36 41-19 0-33-12-33-29z",
    "#B5733F",
  ),
  shape("M96.5 58C95 80 81 95 61 95c-7 0-13-2-18-5 17-1 24-10 29-20 4-8 13-13 24.5-12z", CREAM),
  line("M69 41q9-7 20-2", CREAM, 3),
  dot(77, 57, 4, "#DE8760"),
].join("");

const FOLDED_WING =
  shape("M64 62c2 12-10 21-29 15 3-12 16-23 29-15z", FEATHER) +
  line("M46 70l2 6M53 66l2 8", BARK, 2.2);
const RAISED_WING = shape("M62 68C50 72 36 62 33 44c13-1 29 6 29 24z", "#7C4829");
const WAVING_WING =
  shape("M59 69C45 67 33 54 31 40q4-3 8 2-3-9 0-14 5 0 8 7 0-9 5-11c9 11 14 31 7 45z", "#D39A62") +
  line("M39 42q5 10 12 16M47 35q3 11 8 19", FEATHER, 1.8);
const SHUT_BEAK = shape("M95 45l15 4-14 5z", BEAK);
const OPEN_BEAK = shape("M95 45l14-3-12 8 11 4-12 1z", BEAK);
const OPEN_EYE = dot(82, 48, 4.2, INK) + dot(83.4, 46.6, 1.3, "#FFFFFF");
const HAPPY_EYE = line("M77 50q4.5-6 9 0", INK, 3);

const NEST =
  shape("M20 84q41 12 82 0c0 17-17 25-41 25s-41-8-41-25z", "#D9A85B") +
  line("M18 84q43 13 86 0M30 96q12 5 24 4M62 101q16 0 29-6M48 105h14", "#B9853A", 2.6);
const SUN_HAT = moved(
  "rotate(8 76 32)",
  shape("M61 33c0-21 30-21 30 0z", GOLD),
  line("M62.5 29h27", "#F2705B", 4),
  line("M51 33.5h50", RIM, 4.5),
);
const SUNGLASSES =
  line("M62 45h33", INK, 2.4) +
  shape("M74 44h18v4c0 10-18 10-18 0z", INK) +
  line("M79 51l3-4", "#FFFFFF", 1.4);

function bird({ wing = FOLDED_WING, beak = SHUT_BEAK, eye = OPEN_EYE } = {}) {
  return BODY + wing + beak + eye;
}

function pose(...parts) {
  return svg("5 5 110 110", ...parts);
}

export const wrenDrawings = {
  standing: pose(LEGS, bird()),
  cheering: pose(LEGS, bird({ wing: RAISED_WING, beak: OPEN_BEAK, eye: HAPPY_EYE })),
  waving: pose(
    LEGS,
    bird({ wing: WAVING_WING, beak: OPEN_BEAK }),
    line("M42 20q6-5 13-3M40 14q9-7 19-3", AIR, 2),
  ),
  sleeping: pose(
    moved("translate(0 7)", bird({ eye: line("M77 47q4.5 5 9 0", INK, 2.6) })),
    NEST,
    line("M91 24h6l-6 7h6M102 10h9l-9 10h9", "#5AA9F0", 2.4),
  ),
  thinking: pose(
    LEGS,
    moved("rotate(-9 60 88)", bird()),
    line("M97 14c1-7 13-6 12 1-1 4-6 4-6 9", "#A583F0", 3),
    dot(103, 30, 1.9, "#A583F0"),
  ),
  holiday: pose(LEGS, bird({ eye: SUNGLASSES }), SUN_HAT),
  carrying: pose(
    moved(
      "translate(-6 0)",
      LEGS,
      bird({ eye: HAPPY_EYE }),
      moved("translate(96 48)", COIN),
      SHUT_BEAK,
    ),
  ),
};

export const coinDrawing = svg("0 0 24 24", COIN);

export const logoDrawing = svg(
  "0 0 160 160",
  dot(80, 80, 78, RIM),
  dot(80, 80, 68, GOLD),
  moved("translate(17 16) scale(1.03)", LEGS, bird()),
);
