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

const RAINBOW = ["#F2705B", "#FFA94D", "#FFDD57", "#5FD08F", "#5AA9F0", "#A583F0"];
const PETALS = ["#FFFFFF", "#FFD3E6", "#FFE66D"];

export function farm() {
  return [
    wash("M0 0H1000V560H0z", "#6CC3FA", "#E4F7FF"),
    RAINBOW.map((color, i) =>
      stroke(`M${40 + i * 26} 480a1 1 0 0 1 ${820 - i * 52} 0`, color, 27, 0.85),
    ),
    sticker("🌞", 880, 120, 190),
    cloud(130, 150, 1.1),
    cloud(700, 260, 0.8),
    sticker("🎈", 450, 300, 110, -10),
    wash("M0 440C160 340 340 380 520 460S860 360 1000 400V700H0z", "#A8DB7A", "#6DBB5A"),
    sticker("🌳", 90, 400, 210),
    sticker("🚜", 330, 450, 150),
    wash("M0 590C240 500 520 560 700 540S920 520 1000 540V1000H0z", "#7FCB55", "#3C9A48"),
    barn(780, 590),
    fill("M730 590C700 700 480 780 470 1000H700C660 820 820 720 830 590z", "#EBCB8F"),
    scatter(60, [660, 1000], (x, y) => stroke(`M${x} ${y}l-6-16m6 16l7-18`, "#2E8140", 4, 0.6)),
    fence(600),
    oval(190, 880, 200, 92, "#D8EFC0"),
    oval(190, 880, 184, 78, "#4DB8EA"),
    scatter(22, [680, 780], (x, y, pick) => flower(x, y, PETALS[Math.floor(pick * 3)])),
    wren("cheering", 500, 520, 200),
    sticker("🐮", 170, 640, 160, -6),
    sticker("🐢", 120, 860, 120),
    sticker("🐥", 270, 865, 100),
    sticker("🐕", 600, 830, 220),
    sticker("🦋", 390, 720, 90, 20),
    sticker("🦔", 800, 930, 120),
    sticker("🌻", 920, 790, 210),
    sticker("🐝", 810, 700, 70, -15),
  ];
}

function barn(x, y) {
  return placed(
    x,
    y,
    {},
    fill("M-140 0V-140L-95-220L0-265L95-220L140-140V0z", "#D9442F"),
    stroke("M-152-128L-100-224L0-272L100-224L152-128", "#6B3D22", 22),
    stroke("M-55-4V-115H55V-4zL55-115M-55-115L55-4", "#FFFFFF", 9),
    disc(0, -180, 30, "#FFFFFF"),
    disc(0, -180, 21, "#FFD45E"),
  );
}

function fence(y) {
  const posts = Array.from({ length: 9 }, (_, i) => `M${20 + i * 70} ${y}v84`);
  return (
    stroke(`M0 ${y + 20}H600M0 ${y + 58}H600`, "#E9DCC3", 13) +
    stroke(posts.join(""), "#FFF8EA", 19)
  );
}

function flower(x, y, color) {
  const petals = [0, 72, 144, 216, 288].map((turn) =>
    placed(x, y, { turn }, disc(0, -9, 7, color)),
  );
  return petals.join("") + disc(x, y, 5, "#F5A623");
}
