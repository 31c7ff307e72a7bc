import { useCallback, useRef } from "react";

import { space } from "../../design";
import { usePrefersCalm } from "../usePrefersCalm";

const MARGIN = space.lg;

/** `reveal(view)` scrolls just far enough to show a view inside the scroller given `scrollProps`. */
export function useReveal() {
  const scroller = useRef(null);
  const offset = useRef(0);
  const prefersCalm = usePrefersCalm();

  const reveal = useCallback(
    (view) => {
      scroller.current
        ?.getNativeScrollRef()
        ?.measureInWindow((_x, frameTop, _width, frameHeight) => {
          view.measureInWindow((_left, top, _across, height) => {
            const above = top - MARGIN - frameTop;
            const below = top + height + MARGIN - frameTop - frameHeight;
            const distance = Math.min(above, Math.max(0, below));
            if (distance === 0) return;
            scroller.current?.scrollTo({ y: offset.current + distance, animated: !prefersCalm });
          });
        });
    },
    [prefersCalm],
  );

  function onScroll({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
  }

  return { reveal, scrollProps: { ref: scroller, onScroll, scrollEventThrottle: 16 } };
}
