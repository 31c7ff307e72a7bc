import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useOpenFamily } from "../../context/FamilyContext";
import { unsentPuzzleIds } from "../../sync/photoQueue";
import { usePhotoQueue } from "./usePhotos";

/** Works the photo queue whenever a transfer may be due, and again, ever later, while one fails. */
export function usePhotoSync() {
  const { scope, store } = useOpenFamily();
  const queue = usePhotoQueue();

  const { refetch } = useQuery({
    queryKey: ["photos", scope],
    queryFn: () => queue.work().then(() => null),
    // Only a query that has data lets a refetch cut its wait for the next retry short.
    initialData: null,
    refetchOnMount: "always",
    retry: true,
    gcTime: 0,
    notifyOnChangeProps: [],
  });

  useEffect(
    () =>
      store.subscribe((state, before) => {
        const mayBeDue =
          state.tables.puzzles !== before.tables.puzzles ||
          state.isOffline !== before.isOffline ||
          unsentPuzzleIds(state.unsent).length < unsentPuzzleIds(before.unsent).length;
        if (mayBeDue) refetch();
      }),
    [store, refetch],
  );
}

export function useSyncPhotosNow() {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ queryKey: ["photos"] });
}
