import { use, useEffect, useState } from "react";
import { useStore } from "zustand";

import { useOpenFamily } from "../../context/FamilyContext";
import { InFrontContext } from "../../context/InFrontContext";
import { msLeft, withTimerPressed } from "../../domain/stepTimers";
import { useFeedback } from "../useFeedback";

const REDRAW_MS = 250;

/** A timer kept on this device. Its `phase` is "idle", "running", "paused" or "ended". */
export function useStepTimer(id, seconds) {
  const { remembered } = useOpenFamily();
  const timer = useStore(remembered, (state) => state.stepTimers?.[id]);
  const play = useFeedback();
  const [now, setNow] = useState(Date.now);
  const isWatched = use(InFrontContext) && Boolean(timer?.isRunning);

  useEffect(() => {
    if (!isWatched) return;
    const redraw = setInterval(() => setNow(Date.now()), REDRAW_MS);
    return () => clearInterval(redraw);
  }, [isWatched]);

  function press() {
    const { stepTimers = {} } = remembered.getState();
    remembered.save({ stepTimers: withTimerPressed(stepTimers, id, { seconds, now: Date.now() }) });
    play("snap");
  }

  const secondsLeft = timer ? msLeft(timer, now) / 1000 : seconds;
  return {
    phase: phaseOf(timer, secondsLeft),
    secondsLeft,
    share: Math.min(1, secondsLeft / seconds),
    press,
  };
}

function phaseOf(timer, secondsLeft) {
  if (!timer) return "idle";
  if (secondsLeft === 0) return "ended";
  return timer.isRunning ? "running" : "paused";
}
