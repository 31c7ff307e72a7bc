// Unlike an <img>, a bitmap refuses a file that is cut short, and a drawing such as an SVG.
export async function uprightSizeOf({ file }) {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  bitmap.close();
  return { width, height };
}
