import { confettiColors } from "../../design";
import { svg } from "../../design/drawings";
import { seededRandom } from "../../domain/random";
import { Drawing } from "../art";

const SHAPES = {
  paper: "M-3-4h6v8h-6z",
  stars: "M0-5l1.5 3.2 3.5.4-2.6 2.4.7 3.5L0 2.8l-3.1 1.7.7-3.5L-5-1.4l3.5-.4z",
  hearts: "M0 4.5C-8-1-3-7 0-2.5 3-7 8-1 0 4.5z",
  bubbles: "M-3.5 0a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0z",
  sparkles: "M0-6Q1-1 6 0 1 1 0 6-1 1-6 0-1-1 0-6z",
};

export const SPRINKLE_KINDS = Object.keys(SHAPES);

const drawn = new Map();

/** A ring of confetti in one image. `fine` has more and smaller pieces, for a large ring. */
export function Sprinkles({ kind = "paper", fine = false, ...rest }) {
  const key = `${kind}:${fine}`;
  if (!drawn.has(key)) drawn.set(key, draw(kind, fine));
  return <Drawing markup={drawn.get(key)} {...rest} />;
}

function draw(kind, fine) {
  const random = seededRandom(kind);
  const { count, scale, nearest } = fine
    ? { count: 44, scale: 0.3, nearest: 42 }
    : { count: 15, scale: 0.9, nearest: 30 };
  const pieces = Array.from({ length: count }, (_, index) => {
    const color = confettiColors[index % confettiColors.length];
    const place = [
      `rotate(${Math.round(((index + random() / 2) * 360) / count)})`,
      `translate(${Math.round(nearest + random() * (57 - nearest))})`,
      `rotate(${Math.round(random() * 360)})`,
      `scale(${(scale * (0.7 + random() / 2)).toFixed(2)})`,
    ].join(" ");
    return `<path d="${SHAPES[kind]}" fill="${color}" stroke="${color}" transform="${place}"/>`;
  });
  return svg(
    "-64 -64 128 128",
    `<g stroke-width="1.5" stroke-linejoin="round">${pieces.join("")}</g>`,
  );
}
