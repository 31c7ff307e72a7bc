/** A browser has no APNs or FCM token. */
export function createPushService() {
  return null;
}
