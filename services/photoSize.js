import { ImageManipulator } from "expo-image-manipulator";

/** The size of a picked photo once it is upright. Rejects if it cannot be decoded. */
export async function uprightSizeOf({ uri }) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const { width, height } = image;
  context.release();
  image.release();
  return { width, height };
}
