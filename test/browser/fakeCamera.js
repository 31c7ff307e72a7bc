import sharp from "sharp";

import { chromiumOptions } from "./chromium.js";

/** Launch options for a Chromium whose camera shows whatever is in the file at `path`. */
export function cameraShowing(path) {
  const options = chromiumOptions();
  const camera = [
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${path}`,
  ];
  return { ...options, args: [...options.args, ...camera] };
}

/** A lone JPEG is a film of one frame, when its name ends in .mjpeg. */
export function holdUpToCamera(picture, path) {
  return sharp(picture)
    .resize(640, 480, { fit: "contain", background: "white" })
    .jpeg()
    .toFile(path);
}
