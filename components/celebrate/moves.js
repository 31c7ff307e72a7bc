import { motion } from "../../design";

const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };
const FADE_THROUGH = {
  from: { opacity: 0 },
  "25%": { opacity: 1 },
  "70%": { opacity: 1 },
  to: { opacity: 0 },
};

/** `calm` is the move that takes its place with reduced motion. With none, nothing moves. */
export const MOVES = {
  fadeIn: { ms: motion.slow, frames: FADE_IN },
  fadeThrough: { ms: 1400, frames: FADE_THROUGH },
  thaw: { ms: 900, calm: "thaw", frames: { from: { opacity: 1 }, to: { opacity: 0 } } },
  pop: {
    ms: motion.slow,
    calm: "fadeIn",
    frames: through("scale(0.5)", "scale(1.18)", "scale(1)"),
  },
  arrive: {
    ms: 420,
    calm: "fadeIn",
    frames: {
      from: { opacity: 0, transform: "scale(0.4)" },
      "65%": { opacity: 1, transform: "scale(1.08)" },
      to: { opacity: 1, transform: "scale(1)" },
    },
  },
  hop: {
    ms: 420,
    frames: through(...[0, -14, 0, -4, 0].map((y) => `translateY(${y}px)`)),
  },
  wiggle: {
    ms: 600,
    frames: through(...[0, -12, 10, -6, 0].map((angle) => `rotate(${angle}deg)`)),
  },
  turn: { ms: 24_000, easing: "linear", frames: through("rotate(0deg)", "rotate(360deg)") },
  glow: { ms: 1400, easing: "ease-in-out", frames: FADE_THROUGH },
  burst: {
    ms: 750,
    calm: "fadeThrough",
    frames: {
      from: { opacity: 1, transform: "translateY(0px) scale(0.3) rotate(-20deg)" },
      "55%": { opacity: 1, transform: "translateY(0px) scale(0.95) rotate(0deg)" },
      to: { opacity: 0, transform: "translateY(8px) scale(1) rotate(4deg)" },
    },
  },
  float: {
    ms: 2000,
    calm: "fadeThrough",
    frames: {
      from: { opacity: 0, transform: "translateY(12px) scale(0.5)" },
      "12%": { opacity: 1, transform: "translateY(0px) scale(1.1)" },
      "80%": { opacity: 1, transform: "translateY(-6px) scale(1)" },
      to: { opacity: 0, transform: "translateY(-24px) scale(0.9)" },
    },
  },
  rise: {
    ms: motion.slow * 2,
    easing: "ease-in",
    frames: {
      from: { opacity: 0, transform: "translateY(0px)" },
      "5%": { opacity: 1 },
      "75%": { opacity: 1 },
      to: { opacity: 0, transform: "translateY(-72px)" },
    },
  },
  fallLeft: falling(-60, -540),
  fallStraight: falling(12, 400),
  fallRight: falling(60, 720),
  flyFromLeft: flying(-1),
  flyFromRight: flying(1),
};

/** The move to play, by the reader's wish for less motion. */
export function moveFor(name, prefersCalm) {
  return prefersCalm ? MOVES[name]?.calm : name;
}

function through(...transforms) {
  const share = 100 / (transforms.length - 1);
  return Object.fromEntries(transforms.map((transform, at) => [`${at * share}%`, { transform }]));
}

function falling(drift, spin) {
  const at = (x, y, turn) =>
    `translateX(${x}px) translateY(${y}px) rotate(${turn}deg) rotateX(${turn * 2}deg)`;
  return {
    ms: 2800,
    easing: "linear",
    frames: {
      from: { opacity: 1, transform: at(0, 0, 0) },
      "40%": { opacity: 1, transform: at(drift, 380, spin * 0.4) },
      "80%": { opacity: 1, transform: at(drift / 3, 800, spin * 0.8) },
      to: { opacity: 0, transform: at(drift, 1020, spin) },
    },
  };
}

function flying(side) {
  const at = (x, y, scale) => `translateX(${side * x}px) translateY(${y}px) scale(${scale})`;
  return {
    ms: 700,
    easing: "ease-in-out",
    frames: {
      from: { opacity: 0, transform: at(120, 170, 0.6) },
      "30%": { opacity: 1, transform: at(110, 100, 1.7) },
      "90%": { opacity: 1, transform: at(0, 0, 1) },
      to: { opacity: 0, transform: at(0, 0, 1) },
    },
  };
}
