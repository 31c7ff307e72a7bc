const TOLERANCE_MS = 1000;

/** The device's clock, corrected by the server's. The correction survives a restart. */
export function createClock(deviceNow, remembered) {
  const offset = () => remembered.getState().clockOffset;

  return {
    now: () => new Date(deviceNow() + offset()).toISOString(),

    /** Runs a pull and learns from its `now`. A slow answer alone is no sign of a wrong clock. */
    async setBy(pull) {
      const askedAt = deviceNow();
      const answer = await pull();
      const answeredAt = deviceNow();
      const readAt = Date.parse(answer.now) - offset();
      if (readAt < askedAt - TOLERANCE_MS || readAt > answeredAt + TOLERANCE_MS) {
        await remembered.save({ clockOffset: Date.parse(answer.now) - answeredAt });
      }
      return answer;
    },
  };
}
