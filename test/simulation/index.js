import { randomUUID } from "node:crypto";
import { createSettableClock } from "../../dev/server/clock.js";
import { enterFamily } from "../../services/enterFamily.js";
import { apiClient } from "../apiClient.js";
import { fakeIdToken } from "../fakes/identity.js";
import { FAR_FUTURE } from "../memoryFamily.js";
import { newChild, newPuzzle, newReward, newRoutine } from "./commands.js";
import { createSimulatedDevice } from "./device.js";
import { createDice } from "./dice.js";
import { EVENTS } from "./events.js";
import { createNetwork } from "./network.js";
import { checkCoinRules, checkDeviceEqualsServer, checkEveryCommandSettled } from "./promises.js";

const EVENTS_A_SEED = 120;

// Minutes before midnight in Berlin, days before its clocks change and the month ends.
const START = "2027-03-27T22:50:00.000Z";

async function createWorld(servers, seed) {
  const dice = createDice(seed);
  const clock = createSettableClock();
  const network = createNetwork(servers, createDice(`network ${seed}`));

  async function setTime(now) {
    clock.set(now);
    await Promise.all(servers.map((server) => apiClient(server).post("/dev/clock", { now })));
  }
  await setTime(START);

  const [owner, partner] = [randomUUID(), randomUUID()];
  const proofOf = (subject) => ({ idToken: fakeIdToken({ provider: "google", subject }) });
  const { body: session } = await apiClient(servers[0]).post("/auth/google", proofOf(owner));
  const observer = apiClient(servers[0], session);
  const {
    body: { familyId },
  } = await observer.post("/family", { name: "Larks", pinHash: "hash", timeZone: "Europe/Berlin" });
  await observer.post("/dev/premium", { until: FAR_FUTURE });

  const devices = [];
  for (const parent of [owner, owner, partner]) {
    const device = await createSimulatedDevice({ network, clock, dice });
    await device.session().signIn("/auth/google", proofOf(parent));
    if (parent === partner) {
      const { body: invite } = await observer.post("/family/invites");
      await enterFamily(device.session(), "/family/join", invite);
    }
    await device.restart();
    devices.push(device);
  }
  return { dice, clock, network, setTime, observer, familyId, devices };
}

async function furnish({ dice, devices }) {
  const children = [newChild(dice), newChild(dice)];
  const childIds = children.map(({ id }) => id);
  await devices[0].sync();
  await devices[0].act([
    ...children.map((input) => ({ type: "child.save", input })),
    { type: "routine.save", input: newRoutine(dice, childIds) },
    { type: "reward.save", input: newReward(dice) },
    { type: "puzzle.save", input: newPuzzle(dice) },
  ]);
  for (const device of devices) {
    await device.sync();
    device.connection = "bad";
  }
}

async function mend({ devices }) {
  for (const device of devices) {
    device.connection = "good";
    device.disk.keyValue.limit = Infinity;
    device.crashAfterWrites(Infinity);
  }
  // The second round brings each device what the ones after it sent in the first.
  for (const device of [...devices, ...devices]) await device.family().sync();
}

/**
 * Puts three devices of a new family through faults chosen by `seed`, mends everything, and throws
 * unless nothing was lost or counted twice. `servers` are dev servers on the database that `query`
 * reads. Resolves to the number of commands given and refused.
 */
export async function simulate({ servers, query, seed }) {
  const world = await createWorld(servers, seed);
  const { dice, devices, observer, familyId } = world;
  await furnish(world);
  for (let count = 0; count < EVENTS_A_SEED; count += 1) {
    await dice.weighted(EVENTS)(world, dice.pick(devices));
  }
  await mend(world);

  const { changes: records } = await observer.sync();
  const ledger = await query("SELECT * FROM ledger WHERE family_id = $1", [familyId]);
  checkEveryCommandSettled(world, records, ledger);
  checkCoinRules(records, ledger);
  for (const device of devices) {
    checkDeviceEqualsServer(device, records);
    await device.restart();
    checkDeviceEqualsServer(device, records);
  }

  return {
    commands: devices.flatMap((device) => device.acknowledged).length,
    refused: devices.flatMap((device) => [...device.refusalsShown]).length,
  };
}
