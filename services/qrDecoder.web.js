import { Asset } from "expo-asset";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";

/** Left to itself, the camera would fetch its decoder from a CDN. */
export async function prepareQrDecoder() {
  const { prepareZXingModule } = await import("barcode-detector");
  const overrides = { locateFile: () => Asset.fromModule(decoder).uri };
  await prepareZXingModule({ overrides, fireImmediately: true });
}
