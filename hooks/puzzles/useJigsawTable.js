import { useCallback, useEffect, useMemo, useState } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";

import { motion } from "../../design";
import { layTable } from "../../domain/jigsaw/table";
import { furthestScroll, scrollShowing } from "../../domain/jigsaw/tray";

const GLIDE = { duration: motion.slow };

/** Lays the board and the tray out in the space they are given, and scrolls the tray. */
export function useJigsawTable({ cut: { side }, loose, chosen }) {
  // Pieces are counted only when the space changes, so none moves as a child reaches for it.
  const [space, setSpace] = useState(null);
  const layout = useMemo(() => space && layTable({ ...space, side }), [space, side]);
  const scroll = useSharedValue(0);
  const scrollLimit = useSharedValue(0);
  const furthest = layout ? furthestScroll(layout.tray, loose.length) : 0;

  useEffect(() => {
    scrollLimit.set(furthest);
    if (scroll.get() > furthest) scroll.set(withTiming(furthest, GLIDE));
  }, [furthest, scroll, scrollLimit]);

  const reveal = useCallback(
    (position) => {
      if (!layout || position < 0) return;
      scroll.set(withTiming(scrollShowing(layout.tray, position, scroll.get()), GLIDE));
    },
    [layout, scroll],
  );
  useEffect(() => reveal(loose.indexOf(chosen?.piece)), [chosen, loose, reveal]);

  return {
    layout,
    scroll,
    scrollLimit,
    canScroll: furthest > 0,
    reveal,

    measure({ nativeEvent }) {
      const { width, height } = nativeEvent.layout;
      const isNew = width !== space?.width || height !== space?.height;
      // A covered screen measures nothing.
      if (isNew && height > 0) setSpace({ width, height, count: Math.max(1, loose.length) });
    },

    showMore() {
      const { length, pitch } = layout.tray;
      const firstCutShort = Math.floor((scroll.get() + length) / pitch);
      const next = Math.min(firstCutShort * pitch, furthest);
      scroll.set(withTiming(scroll.get() > furthest - 1 ? 0 : next, GLIDE));
    },
  };
}
