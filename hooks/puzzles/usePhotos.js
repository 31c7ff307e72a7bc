import { useEffect } from "react";
import { useStore } from "zustand";

import { useSession } from "../../context/DeviceContext";
import { useFamilyState, useOpenFamily } from "../../context/FamilyContext";
import { newId } from "../../services/random";
import { photos } from "../../storage/photos";
import { createPhotoQueue } from "../../sync/photoQueue";

const queues = new WeakMap();

export function usePhotoQueue() {
  return queueOf(useOpenFamily(), useSession());
}

function queueOf(family, { api, user }) {
  if (!queues.has(family)) {
    const isSignedIn = () =>
      user()?.uid === family.user.uid && user().familyId === family.user.familyId;
    queues.set(family, createPhotoQueue({ family, api, photos, newId, isSignedIn }));
  }
  return queues.get(family);
}

/** { isLoaded, held }, where `held` has this device's photos by puzzle id. */
export function usePhotoAlbum() {
  const { album, loadAlbum } = usePhotoQueue();
  // The queue loads it too, but starts late, and on a busy device very late.
  useEffect(() => {
    loadAlbum();
  }, [loadAlbum]);
  return useStore(album);
}

export function usePhotoUri(puzzleId) {
  return useStore(usePhotoQueue().album, ({ held }) => held[puzzleId]?.uri);
}

/** Where a puzzle's photo has got to, as { state, progress?, error? }. */
export function usePhotoStatus({ id, imagePath }) {
  const { isLoaded, held } = usePhotoAlbum();
  const isHere = id in held;
  const upload = useStore(usePhotoQueue().uploads, (uploads) => uploads[id]);
  const isOffline = useFamilyState((state) => state.isOffline);

  if (!isLoaded) return { state: "unknown" };
  if (imagePath) return { state: isHere ? "sent" : "fetching" };
  if (upload?.state === "sent" || upload?.state === "refused") return upload;
  if (!isHere) return { state: "elsewhere" };
  return isOffline ? { state: "offline" } : (upload ?? { state: "waiting" });
}
