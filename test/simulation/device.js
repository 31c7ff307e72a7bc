import { setImmediate } from "node:timers/promises";
import { Refusal } from "../../domain/refusal.js";
import { openDevice } from "../../services/device.js";
import { ApiError } from "../../services/http.js";
import { createFakeDisk } from "../fakes/storage.js";

/** The app's real session, storage and sync, on a device whose network, clock and power can fail. */
export async function createSimulatedDevice({ network, clock, dice }) {
  const disk = createFakeDisk();
  let writesUntilCrash = Infinity;
  let app;

  const device = {
    disk,
    connection: "good",
    clockError: 0,
    /** Commands that the person saw taken, with no warning. */
    acknowledged: [],
    refusalsShown: new Set(),
    session: () => app.session,
    family: () => app.account.getState().family,
    state: () => device.family().store.getState(),
    crashAfterWrites: (count) => (writesUntilCrash = count),
  };

  const hasCrashed = () => writesUntilCrash < 0;
  for (const storage of Object.values(disk)) {
    storage.beforeWrite = () => {
      writesUntilCrash -= 1;
      if (hasCrashed()) throw new Error("The device is off.");
    };
  }

  function send(request) {
    if (hasCrashed() || device.connection === "none") return Promise.reject(new ApiError());
    return device.connection === "good" ? network.deliver(request) : network.deliverBadly(request);
  }

  async function restart() {
    writesUntilCrash = Infinity;
    const deviceNow = () => clock.now().getTime() + device.clockError;
    app = await openDevice({ ...disk, send, newId: dice.uuid, deviceNow });
    device.family()?.remembered.subscribe(({ refused }) => {
      for (const { id, error } of refused) if (error.code) device.refusalsShown.add(id);
    });
  }

  // Whatever the app does after a crash reaches neither disk nor network, as if it had stopped.
  async function attempt(work) {
    await work().catch((error) => {
      if (!hasCrashed() && !(error instanceof ApiError)) throw error;
    });
    if (hasCrashed()) await restart();
  }

  async function dispatch(commands) {
    const mutations = await device
      .family()
      .dispatch(commands)
      .catch((error) => {
        if (!(error instanceof Refusal)) throw error;
        return [];
      });
    if (!hasCrashed() && !device.state().isStorageFailing) device.acknowledged.push(...mutations);
  }

  async function syncWhileActing(commands) {
    const work = [device.family().sync(), setImmediate().then(() => dispatch(commands))];
    await Promise.allSettled(work);
    await Promise.all(work);
  }

  await restart();
  return Object.assign(device, {
    restart,
    act: (commands) => attempt(() => dispatch(commands)),
    sync: () => attempt(() => device.family().sync()),
    syncWhileActing: (commands) => attempt(() => syncWhileActing(commands)),
  });
}
