import { disc, fill, oval, placed, scatter, sticker, stroke, wash, wren } from "./brushes.js";

const LANTERNS = ["#FFD45E", "#FF9A80", "#6BD3E3", "#FF9AC6"];

export function camp() {
  return [
    wash("M0 0H1000V620H0z", "#1B1F5E", "#5B3FA6", "#E9709B", "#FFC27A"),
    scatter(90, [0, 380], (x, y, size) => disc(x, y, 1.5 + size * 3, "#FFFFFF", 0.85)),
    disc(130, 130, 110, "#FFF3B0", 0.12),
    sticker("🌙", 130, 130, 170),
    stroke("M270 150L310 80L370 110L420 50", "#FFFFFF", 3, 0.6),
    sticker("⭐", 310, 80, 44),
    stroke("M470 50L570 120", "#FFE9A8", 8, 0.6),
    sticker("🌟", 575, 125, 70),
    sticker("🚀", 720, 110, 130),
    placed(
      900,
      130,
      { turn: -20 },
      disc(0, 0, 46, "#FFA96B"),
      stroke("M-50-8C-130 30 130 30 50-8", "#FFE6B8", 10),
    ),
    fill("M0 600V400L120 300L250 430L420 240L600 440L740 320L880 430L1000 350V600z", "#4B3C8F"),
    fill(
      "M420 240l68 76l-42-10l-26 34l-28-36l-38 10zM740 320l56 44l-38-2l-20 24l-16-26l-34 4zM120 300l46 46l-44-10l-52 6z",
      "#F3E9FF",
    ),
    wash("M0 540H1000V720H0z", "#F59AA6", "#4C7BD0"),
    scatter(16, [560, 650], (x, y) => stroke(`M${x} ${y}h46`, "#FFFFFF", 5, 0.5)),
    sticker("⛵", 540, 540, 120),
    wash("M0 650C240 610 420 700 640 670S900 630 1000 650V1000H0z", "#2F8A5E", "#174D43"),
    pine(80, 720, 1.5),
    pine(200, 680, 0.85),
    pine(930, 720, 1.6),
    stroke("M90 400Q500 580 920 390", "#2B2622", 4),
    Array.from({ length: 11 }, (_, i) => lantern((i + 1) / 12, LANTERNS[i % LANTERNS.length])),
    sticker("🦉", 905, 310, 110),
    [230, 150].map((reach) => oval(620, 860, reach, reach / 2, "#FFC069", 0.2)),
    tent(300, 860),
    stroke("M560 900L680 870M560 870L680 900", "#7C4829", 24),
    sticker("🔥", 620, 800, 170),
    wren("sleeping", 300, 810, 130),
    sticker("🦊", 790, 740, 130, 8),
    sticker("🎸", 480, 920, 130),
    sticker("🦔", 900, 920, 130),
    sticker("🔭", 85, 890, 150),
    sticker("🍂", 740, 950, 70),
  ];
}

function pine(x, y, scale) {
  const boughs = "M0-250L48-170H26L68-100H40L86-30H-86L-40-100H-68L-26-170H-48z";
  return placed(
    x,
    y,
    { scale },
    stroke("M0-30V0", "#5A3620", 20),
    wash(boughs, "#2FA377", "#12503F"),
  );
}

// Hung `along` the string's curve, from 0 to 1.
function lantern(along, color) {
  const x = 90 + along * 830;
  const y = 412 + 360 * along - 370 * along ** 2;
  return disc(x, y, 26, color, 0.3) + disc(x, y, 13, color);
}

function tent(x, y) {
  return placed(
    x,
    y,
    {},
    wash("M-170 0L0-250L170 0z", "#FF9354", "#E8503A"),
    wash("M-90 0L0-200L90 0z", "#FFF3B0", "#FFC83D"),
    stroke("M-190 10L0-256L190 10", "#FFF0C7", 6),
  );
}
