import { useQuery } from "@tanstack/react-query";

import { useSoonAfterPaint } from "../../hooks/useSoonAfterPaint";
import { Loading, Trouble } from "../ui";

export const Cropper = fetchedLater("Cropper");
export const Jigsaw = fetchedLater("Jigsaw");
export const RoutineEditor = fetchedLater("RoutineEditor");

/** Dragging takes a third of the app's code, which a browser fetches after the first screen. */
export function useDraggingParts() {
  return useQuery({
    queryKey: ["dragging"],
    queryFn: () => import("./parts"),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
}

/** For a screen that leads to dragging: its libraries start while the person is still choosing. */
export function useDraggingSoon() {
  useSoonAfterPaint(useDraggingParts().data?.startLibraries);
}

function fetchedLater(name) {
  return function Part(props) {
    const { data: parts, error, refetch } = useDraggingParts();
    if (!parts) return error ? <Trouble onRetry={refetch} /> : <Loading />;
    const Loaded = parts[name];
    return <Loaded {...props} />;
  };
}
