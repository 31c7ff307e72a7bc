import { prepareQrDecoder } from "./qrDecoder";

/** Loads the camera, which few sessions ever need, and asks to use it. */
export async function openScanner() {
  const [{ Camera, CameraView }] = await Promise.all([import("expo-camera"), prepareQrDecoder?.()]);
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return { CameraView, isAllowed: granted };
}
