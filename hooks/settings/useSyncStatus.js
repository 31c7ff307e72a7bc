import { useTranslation } from "react-i18next";

import { useFamilyState } from "../../context/FamilyContext";
import { usePhotoAlbum } from "../puzzles/usePhotos";
import { useListed } from "../useRecords";
import { useRemembered } from "../useRemembered";

/** How many changes only this device has. A photo that has yet to go up counts as one. */
export function useUnsentCount() {
  const commands = useFamilyState((state) => state.unsent.length);
  const { held } = usePhotoAlbum();
  const photos = useListed("puzzles").filter(({ id, imagePath }) => !imagePath && held[id]);
  return commands + photos.length;
}

export function useSyncStatus() {
  const { t } = useTranslation("settings");
  const isOffline = useFamilyState((state) => state.isOffline);
  const count = useUnsentCount();
  const [refused, setRefused] = useRemembered("refused");
  const online = count > 0 ? "sending" : "synced";
  const standing = isOffline ? "offline" : online;

  return {
    standing,
    unsentCount: count,
    summary: count > 0 ? t("sync.waiting", { count }) : t(`sync.${standing}.title`),
    refused,
    clearRefused: () => setRefused([]),
  };
}
