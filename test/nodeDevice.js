import { randomUUID } from "node:crypto";

import { openDevice } from "../services/device.js";
import { ApiError, createHttp } from "../services/http.js";
import { createFakeDisk } from "./fakes/storage.js";

export const OFFLINE = () => Promise.reject(new ApiError());

/**
 * The app's real session, storage and sync, signed in to a server family and synced once. A test
 * may set `network(request, deliver)` to stand between the device and the server.
 */
export async function createNodeDevice(server, family, { clockError = 0 } = {}) {
  const disk = createFakeDisk();
  const deliver = createHttp(server.url);

  const device = {
    disk,
    network: null,
    open: () => device.account.getState().family,
    state: () => device.open().store.getState(),
    get: (table, id) => device.state().tables[table].get(id),
    send: (type, input) => device.open().dispatch([{ type, input }]),
    sync: () => device.open().sync(),
    refusals: () =>
      device
        .open()
        .remembered.getState()
        .refused.map(({ error }) => error.code),

    async restart() {
      const parts = await openDevice({
        ...disk,
        newId: randomUUID,
        deviceNow: () => server.clock.now().getTime() + clockError,
        send: (request) => (device.network ? device.network(request, deliver) : deliver(request)),
      });
      Object.assign(device, parts);
    },
  };

  await disk.secrets.setItem("session", JSON.stringify(family.session));
  await device.restart();
  await device.sync();
  return device;
}

export async function syncInTurn(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}
