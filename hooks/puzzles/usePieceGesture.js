import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { cancelAnimation, useSharedValue, withDecay } from "react-native-reanimated";

import { motion } from "../../design";
import { clamp } from "../../domain/jigsaw/clamp";
import { isPullingOut } from "../../domain/jigsaw/tray";

const SLOP = 8;

/**
 * One gesture both scrolls the tray and carries the piece, so the two cannot fight, and a scroll
 * becomes a carry when the finger turns towards the board. It belongs to the piece's slot, which
 * stays behind: a palm or a finger anywhere else, even on the carried piece, is no part of it.
 */
export function usePieceGesture({ moves, tray, scroll, scrollLimit }) {
  const grip = useSharedValue(null);
  const releasedAt = useSharedValue(0);
  const gesture = useMemo(
    () => carryOrScroll({ moves, tray, scroll, scrollLimit, grip, releasedAt }),
    [moves, tray, scroll, scrollLimit, grip, releasedAt],
  );
  // A browser ends a mouse drag with a click.
  return { gesture, wasJustDragged: () => Date.now() - releasedAt.get() < motion.quick };
}

function carryOrScroll({ moves, tray, scroll, scrollLimit, grip, releasedAt }) {
  const { home, raise, moveTo, pickUp, putBack, drop } = moves;
  return Gesture.Pan()
    .minDistance(SLOP)
    .onBegin(({ x, y, absoluteX, absoluteY }) => {
      const spot = home();
      const start = {
        x: spot.x + (x - tray.slotSize.width / 2) * spot.share,
        y: spot.y + (y - tray.slotSize.height / 2) * spot.share,
      };
      const table = { x: absoluteX - start.x, y: absoluteY - start.y };
      grip.set({ start, table, isCarrying: false });
      if (scroll.get() <= scrollLimit.get()) cancelAnimation(scroll);
      raise(1);
    })
    .onChange(({ absoluteX, absoluteY, changeX, changeY }) => {
      const { start, table, isCarrying } = grip.get();
      const finger = { x: absoluteX - table.x, y: absoluteY - table.y };
      moveTo(finger);
      if (isCarrying) return;
      if (scrollLimit.get() === 0 || isPullingOut(tray, start, finger)) {
        grip.set({ start, table, isCarrying: true });
        pickUp();
      } else {
        scroll.set(clamp(scroll.get() - (tray.isBeside ? changeY : changeX), 0, scrollLimit.get()));
      }
    })
    .onEnd(({ velocityX, velocityY }, isLetGo) => {
      releasedAt.set(Date.now());
      if (grip.get().isCarrying) return isLetGo ? drop() : putBack();
      const velocity = -(tray.isBeside ? velocityY : velocityX);
      scroll.set(withDecay({ velocity, clamp: [0, scrollLimit.get()] }));
    })
    .onFinalize(() => raise(0));
}
