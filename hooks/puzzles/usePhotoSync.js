export function usePhotoSync() {}
