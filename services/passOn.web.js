// A page served over plain http has no clipboard.
export const passOn = navigator.clipboard
  ? { way: "copy", send: (message) => navigator.clipboard.writeText(message) }
  : null;
