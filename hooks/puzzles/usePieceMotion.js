import { useEffect, useMemo } from "react";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motion } from "../../design";
import { isWithinSnap, placeOf } from "../../domain/jigsaw/table";
import { restingSpot, slotAt } from "../../domain/jigsaw/tray";

const TILTS = [-3, 2, -1, 4, -4, 1, 3];
const RAISED_SCALE = 0.06;
// Android cannot work out what a touch hit on a view scaled to nothing.
const SMALLEST_SCALE = 0.01;

function mix(from, to, share) {
  "worklet";
  return from + (to - from) * share;
}

/** Moves one loose piece between its slot and the hand, on the UI thread and with no render. */
export function usePieceMotion({ piece, position, layout: { board, tray }, scroll, onPlace }) {
  const slot = slotAt(tray, position);
  const along = useSharedValue(slot.along);
  const across = useSharedValue(slot.across);
  const hand = useSharedValue({ x: 0, y: 0 });
  const carried = useSharedValue(0);
  const raised = useSharedValue(0);

  useEffect(() => {
    along.set(withTiming(slot.along, { duration: motion.slow }));
    across.set(withTiming(slot.across, { duration: motion.slow }));
  }, [along, across, slot.along, slot.across]);

  const moves = useMemo(() => {
    const place = placeOf(board, piece);
    const { index } = piece;

    function home() {
      "worklet";
      return restingSpot(tray, along.get() - scroll.get(), across.get());
    }
    function raise(height) {
      "worklet";
      raised.set(withTiming(height, { duration: motion.instant }));
    }
    function moveTo(point) {
      "worklet";
      hand.set(point);
    }
    function pickUp() {
      "worklet";
      carried.set(withTiming(1, { duration: motion.instant }));
    }
    function putBack() {
      "worklet";
      carried.set(withTiming(0, { duration: motion.slow }));
    }
    function drop() {
      "worklet";
      if (!isWithinSnap(hand.get(), place, board.cell)) return putBack();
      hand.set(withTiming(place, { duration: motion.instant }, () => scheduleOnRN(onPlace, index)));
    }
    function flyTo(point) {
      hand.set(point);
      carried.set(withTiming(1, { duration: motion.slow }, (arrived) => arrived && drop()));
    }
    return { home, raise, moveTo, pickUp, putBack, drop, flyTo };
  }, [board, tray, piece, scroll, onPlace, along, across, hand, carried, raised]);

  const tilt = TILTS[piece.index % TILTS.length];
  const pieceStyle = useAnimatedStyle(() => {
    const { x, y, share } = restingSpot(tray, along.get() - scroll.get(), across.get());
    const out = carried.get();
    const scale = mix(share * tray.pieceScale, 1, out) * (1 + raised.get() * RAISED_SCALE);
    return {
      zIndex: out > 0 ? 2 : 1,
      transform: [
        { translateX: mix(x, hand.get().x, out) },
        { translateY: mix(y, hand.get().y, out) },
        { rotate: `${mix(tilt, 0, out)}deg` },
        { scale },
      ],
    };
  });
  const slotStyle = useAnimatedStyle(() => {
    const { x, y, share } = restingSpot(tray, along.get() - scroll.get(), across.get());
    const scale = Math.max(share, SMALLEST_SCALE);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const shadowStyle = useAnimatedStyle(() => ({ opacity: raised.get() * carried.get() }));

  return { moves, pieceStyle, slotStyle, shadowStyle };
}
