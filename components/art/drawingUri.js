const uris = new Map();

// Base64, because Android reads no other kind of data address.
export function drawingUri(markup) {
  if (!uris.has(markup)) uris.set(markup, `data:image/svg+xml;base64,${btoa(markup)}`);
  return uris.get(markup);
}
