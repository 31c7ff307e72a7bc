/** A PushService whose alerts come from `send`, which keeps each one in `sent`. */
export function createFakePush() {
  const listeners = new Set();
  const sent = [];
  let token = null;

  async function register() {
    token ??= `fake-${Math.random().toString(36).slice(2)}`;
    return token;
  }

  async function unregister() {
    token = null;
  }

  function onReceive(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function send({ data, tapped = false }) {
    sent.push({ data, tapped });
    for (const listener of listeners) listener({ data, tapped });
  }

  return { register, unregister, onReceive, send, sent };
}
