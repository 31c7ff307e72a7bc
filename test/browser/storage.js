/**
 * A `prepare` for `openDevice`. Until `mendStorage`, the browser's storage throws on `method` for
 * every key that holds `name`.
 */
export function breakStorage(method, name) {
  return (context) => context.addInitScript(throwOn, { method, name });
}

export function mendStorage(page) {
  return page.evaluate(() => (globalThis.isStorageMended = true));
}

function throwOn({ method, name }) {
  const { prototype } = globalThis.Storage;
  const working = prototype[method];
  prototype[method] = function (key, ...rest) {
    if (key.includes(name) && !globalThis.isStorageMended) throw new Error("Storage failed.");
    return working.call(this, key, ...rest);
  };
}
