/**
 * A PushService whose alerts come from `send`, which keeps each one in `sent`. As on a phone, the
 * alert that started the app goes to the first listener.
 */
export function createFakePush(startingAlert) {
  const listeners = new Set();
  const sent = [];
  const unheard = startingAlert ? [startingAlert] : [];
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
    unheard.splice(0).forEach(send);
    return () => listeners.delete(listener);
  }

  function send({ data, tapped = false }) {
    sent.push({ data, tapped });
    for (const listener of listeners) listener({ data, tapped });
  }

  return { register, unregister, onReceive, send, sent };
}
