import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

import { cropSquare } from "../domain/jigsaw/crop";
import { LIMITS } from "../domain/limits";
import { uprightSizeOf } from "./photoSize";

/**
 * Asks for a photo from the "library" or the "camera". Resolves to { photo }, to { problem } with
 * the reason that there is none, or to neither when the parent changed their mind.
 */
export async function pickPhoto(source) {
  const [askPermission, launch] =
    source === "camera"
      ? [requestCameraPermissionsAsync, launchCameraAsync]
      : [requestMediaLibraryPermissionsAsync, launchImageLibraryAsync];

  try {
    if (!(await askPermission()).granted) return { problem: "denied" };
    const { canceled, assets } = await launch({ mediaTypes: ["images"] });
    if (canceled) return {};
    const [asset] = assets;
    if (asset.width * asset.height > LIMITS.imagePixels) return { problem: "tooLarge" };
    return { photo: { uri: asset.uri, mimeType: asset.mimeType, ...(await uprightSizeOf(asset)) } };
  } catch {
    return { problem: source === "camera" ? "noCamera" : "notAPhoto" };
  }
}

/** Cuts the square out as a new file with no metadata, and resolves to its temporary address. */
export async function cropPhoto(photo, crop) {
  const square = cropSquare(photo, crop);
  const context = ImageManipulator.manipulate(photo.uri).crop(square);
  const side = LIMITS.storedImageSide;
  if (square.width > side) context.resize({ width: side, height: side });
  if (crop.turns > 0) context.rotate(crop.turns * 90);
  const image = await context.renderAsync();
  // As a JPEG, whatever is transparent would turn black. The server lays it on white.
  const format = /png|webp|gif/.test(photo.mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await image.saveAsync({ format, compress: 0.9 });
  return uri;
}
