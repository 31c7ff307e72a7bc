import pLimit from "p-limit";
import sharp from "sharp";
import { LIMITS } from "../../domain/limits.js";
import { ApiError } from "../apiError.js";

// How a JPEG, a PNG and a WebP begin. Nothing else, such as an SVG, reaches a decoder.
const SIGNATURES = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// No picture is read twice, so a cache would only hold memory.
sharp.cache(false);

// A large picture takes hundreds of megabytes to decode.
const inTurn = pLimit(1);

function refuseUnreadable() {
  throw new ApiError("bad_image");
}

/** The middle square of a picture, upright, as a JPEG with no metadata. */
export async function toSquareJpeg(bytes) {
  if (!SIGNATURES.test(bytes.toString("latin1", 0, 12))) refuseUnreadable();
  const image = sharp(bytes, { limitInputPixels: false, failOn: "error" });
  const { width, height } = await image.metadata().catch(refuseUnreadable);
  if (width * height > LIMITS.imagePixels) throw new ApiError("image_too_large");

  // The crop alone decodes only the middle, and would miss a file that is cut off below it.
  const whole = image.clone().resize(64, 64, { fit: "fill" }).raw();
  const side = Math.min(width, height, LIMITS.storedImageSide);
  const square = image
    .rotate()
    .resize(side, side)
    .flatten({ background: "white" })
    .jpeg({ quality: 85 });
  return inTurn(async () => {
    await whole.toBuffer();
    return square.toBuffer();
  }).catch(refuseUnreadable);
}
