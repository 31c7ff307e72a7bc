/**
 * Takes the family's data over from any other tab, and calls `onLost` when a newer tab does the
 * same. Browsers offer locks only over https and on localhost.
 */
export const holdTabLock = navigator.locks ? takeOver : null;

function takeOver(onLost) {
  return new Promise((onHeld) => {
    const holdForever = () => new Promise(() => onHeld());
    navigator.locks.request("pennywren", { steal: true }, holdForever).catch(onLost);
  });
}
