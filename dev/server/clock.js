/** A clock that can be set, and runs on from there. `set(null)` returns it to real time. */
export function createSettableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set(instant) {
      offset = instant ? new Date(instant) - Date.now() : 0;
    },
  };
}
