/** A PushService whose alerts come from `send`, which keeps each one in `sent`. */
export function createFakePush() {
  const token = `fake-${Math.random().toString(36).slice(2)}`;
  const listeners = new Set();
  const sent = [];

  function onReceive(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function send({ data, tapped = false }) {
    sent.push({ data, tapped });
    for (const listener of listeners) listener({ data, tapped });
  }

  return { register: async () => token, onReceive, send, sent };
}
