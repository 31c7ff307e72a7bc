import assert from "node:assert/strict";
import { addMinutes } from "date-fns/addMinutes";
import { HOUR_MS } from "../../domain/days.js";
import { chooseCommands } from "./commands.js";

function act({ dice }, device) {
  return device.act(chooseCommands(dice, device.state()));
}

function sync(world, device) {
  return device.sync();
}

function actDuringSync({ dice }, device) {
  return device.syncWhileActing(chooseCommands(dice, device.state()));
}

function syncAllAtOnce({ devices }) {
  return Promise.all(devices.map((device) => device.sync()));
}

function changeConnection({ dice }, device) {
  device.connection = dice.pick(["none", "bad", "bad"]);
}

function restart(world, device) {
  return device.restart();
}

function crashSoon({ dice }, device) {
  device.crashAfterWrites(dice.below(10));
}

function fillOrFreeStorage({ dice }, { disk: { keyValue } }) {
  keyValue.limit = dice.chance(0.4) ? keyValue.size() + dice.below(1000) : Infinity;
}

function corruptCache({ dice }, device) {
  const { values } = device.disk.keyValue;
  const key = dice.pick([...values.keys()].filter((name) => name.includes(".cache.")));
  if (key) values.set(key, dice.pick([values.get(key).slice(0, -1), "null", "7", "[{}]"]));
  return device.restart();
}

function setWrongClock({ dice }, device) {
  device.clockError = dice.pick([0, 0, -3, 14, -24 * 400, 24 * 400]) * HOUR_MS;
}

async function passTime({ dice, clock, setTime, devices }) {
  await setTime(addMinutes(clock.now(), dice.below(16 * 60)));
  for (const device of devices) await device.family().keepTime();
}

async function repeatAnOldRequest({ dice, network, observer }) {
  const { cursor } = await observer.sync();
  await network.deliverUnheard(dice.pick(network.delivered));
  const { changes } = await observer.sync(cursor);
  assert.equal(Object.keys(changes).join(), "", "A command sent again changed the family.");
}

/** What can happen to a device next, as `[weight, event(world, device)]`. */
export const EVENTS = [
  [40, act],
  [22, sync],
  [6, actDuringSync],
  [3, syncAllAtOnce],
  [6, changeConnection],
  [2, restart],
  [6, crashSoon],
  [2, fillOrFreeStorage],
  [1, corruptCache],
  [2, setWrongClock],
  [8, passTime],
  [2, repeatAnOldRequest],
];
