import sharp from "sharp";

/** The colours of a test photo's quarters, in reading order. */
export const QUARTERS = ["#f00", "#0f0", "#00f", "#ff0"];

export const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

export function quarteredSvg(width = 300, height = 200) {
  const quarters = QUARTERS.map(
    (fill, i) => `<path d="M${i % 2} ${i >> 1}h1v1h-1z" fill="${fill}"/>`,
  );
  const size = `width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none"`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${quarters.join("")}</svg>`);
}

export function quarteredPhoto(width, height) {
  return sharp(quarteredSvg(width, height)).jpeg().toBuffer();
}

export function plainImage(width, height, background) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** An upright scene as a camera stores it under an EXIF orientation: mirrored, then turned. */
export async function photoTakenIn(orientation) {
  const isMirrored = [2, 4, 5, 7].includes(orientation);
  const scene = await sharp(quarteredSvg()).flop(isMirrored).toBuffer();
  const angle = [0, 180, 270, 90][(orientation - 1) >> 1];
  return sharp(scene).rotate(angle).withMetadata({ orientation }).jpeg().toBuffer();
}

export async function quartersOf(image) {
  const pixels = await sharp(image).resize(2, 2).removeAlpha().raw().toBuffer();
  const digits = [...pixels].map((channel) => (channel > 127 ? "f" : "0")).join("");
  return digits.match(/.../g).map((color) => `#${color}`);
}
