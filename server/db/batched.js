import { setImmediate } from "node:timers/promises";

/**
 * Turns `findAll(keys)`, which resolves to a Map, into `find(key)`. Keys asked for in one turn of the
 * event loop share a call, so the busier the server is, the less each request costs.
 */
export function batched(findAll) {
  const keys = [];
  let found;

  return async function find(key) {
    if (keys.length === 0) found = setImmediate().then(() => findAll(keys.splice(0)));
    keys.push(key);
    return (await found).get(key);
  };
}
