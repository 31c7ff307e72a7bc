// A device's position in its family's changes is `{ epoch, version }`. A cursor is that, as text.

export function toCursor({ epoch, version }) {
  return `${epoch}.${version}`;
}

export function fromCursor(cursor) {
  const match = /^(.+)\.(\d+)$/.exec(cursor);
  return match && { epoch: match[1], version: Number(match[2]) };
}

/** Whether `head` grew from `position`. Any other device starts again with a first load. */
export function canContinue(position, head) {
  return position?.epoch === head.epoch && position.version <= head.version;
}
