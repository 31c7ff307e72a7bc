import {
  cloud,
  disc,
  fill,
  oval,
  placed,
  scatter,
  sticker,
  stroke,
  wash,
  wren,
} from "./brushes.js";

const SHORE = "M0 640C180 590 330 680 520 650S850 590 1000 650";

export function beach() {
  return [
    wash("M0 0H1000V440H0z", "#3FA9F5", "#A5DEFF", "#FFF1D0"),
    [170, 130].map((radius) => disc(850, 140, radius, "#FFF3B0", 0.35)),
    disc(850, 140, 92, "#FFD84D"),
    cloud(140, 110, 1.1),
    cloud(620, 250, 0.75),
    stroke("M560 80q20-24 40 0q20-24 40 0M650 130q14-17 28 0q14-17 28 0", "#2F5D86", 6),
    fill("M690 430C760 340 900 330 1000 370V430z", "#5FB871"),
    lighthouse(890, 375),
    wash("M0 420H1000V720H0z", "#1479C2", "#22B3D6", "#8BE8DC"),
    scatter(26, [440, 590], (x, y) =>
      stroke(`M${x} ${y}q12 10 24 0q12 10 24 0`, "#FFFFFF", 5, 0.6),
    ),
    sticker("⛵", 640, 430, 190, 4),
    sticker("🐬", 420, 500, 130, 10),
    sticker("🐳", 870, 520, 120),
    stroke(SHORE, "#FFFFFF", 40, 0.85),
    wash(`${SHORE}V1000H0z`, "#F2CE88", "#FCE6B2", "#F4CD83"),
    scatter(160, [690, 1000], (x, y, size) => disc(x, y, 1.5 + size * 3, "#CF9F52", 0.5)),
    oval(170, 730, 130, 22, "#B9873C", 0.3),
    sticker("🌴", 160, 510, 480),
    stroke("M400 170C380 330 560 560 500 720", "#FFFFFF", 3),
    sticker("🪁", 400, 150, 190, 12),
    oval(570, 868, 130, 18, "#B9873C", 0.3),
    sticker("🐕", 570, 760, 250),
    sandcastle(850, 850),
    towel(200, 880),
    wren("holiday", 200, 830, 210),
    sticker("🦀", 720, 935, 100, -8),
    sticker("🐚", 450, 940, 76, 20),
    sticker("⭐", 930, 945, 70, 24),
  ];
}

function lighthouse(x, y) {
  return placed(
    x,
    y,
    {},
    fill("M-28 0L-18-110H18L28 0z", "#FFFFFF"),
    fill("M-26-22L-24-46H24L26-22zM-22-68L-20-90H20L22-68zM-24-132L0-156L24-132z", "#E8503A"),
    fill("M-15-110V-132H15V-110z", "#FFE27A"),
  );
}

function sandcastle(x, y) {
  const tower = "M-32 0V-100h14v14h11v-14h14v14h11v-14h14V0z";
  return placed(
    x,
    y,
    {},
    oval(0, 0, 125, 18, "#B9873C", 0.35),
    stroke("M0-140V-200", "#7C4829", 5),
    fill("M2-202l52 17l-52 17z", "#E8503A"),
    placed(0, 0, { scale: 1.45 }, fill(tower, "#D9A24F")),
    [-72, 72].map((left) => placed(left, 0, {}, fill(tower, "#C98E3C"))),
    fill("M-20 0V-36a20 20 0 0 1 40 0V0zM-79-40v-20h14v20zM65-40v-20h14v20z", "#7C4829"),
  );
}

function towel(x, y) {
  const stripes = ["#F2705B", "#FFFFFF", "#3DBE8B", "#FFFFFF", "#5AA9F0", "#FFFFFF", "#A583F0"];
  return placed(
    x,
    y,
    { turn: -7 },
    stripes.map((color, i) => fill(`M${i * 40 - 125}-35h41l-30 110h-41z`, color)),
  );
}
