import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { dayOf } from "../domain/days.js";
import { emptyTables } from "./memoryTables.js";
import {
  keepingIdentity,
  withChanges,
  withCommand,
  withOutbox,
  withoutOldRecords,
} from "./view.js";

/**
 * This device's copy of a family. The store's `tables` are always the records the server confirmed
 * with the outbox replayed on top. Memory changes first; storage follows in the same order.
 */
export async function openReplica({ user, cache, outbox, clock, newId }) {
  const inTurn = pLimit(1);
  const writeInTurn = pLimit(1);
  const cached = await cache.load();
  let confirmed = withChanges(emptyTables(), cached ?? {});
  let cursor = cached?.cursor;
  let isClosed = false;

  const store = createStore(() => ({
    tables: confirmed,
    today: null,
    minute: null,
    unsent: [],
    isStorageFailing: false,
    isOffline: false,
  }));

  function context() {
    return { familyId: user.familyId, parentUid: user.uid, now: clock.now() };
  }

  function timeOf(tables) {
    const timeZone = tables.families.get(user.familyId)?.timeZone;
    const minute = currentMinute();
    return { minute, today: timeZone ? dayOf(minute, timeZone) : null };
  }

  function currentMinute() {
    return `${clock.now().slice(0, 16)}:00.000Z`;
  }

  function show(tables) {
    store.setState({ tables, unsent: outbox.list(), ...timeOf(tables) });
  }

  async function replay() {
    const tables = await withOutbox(confirmed, outbox.list(), context());
    show(keepingIdentity(store.getState().tables, tables));
  }

  async function write(work) {
    const isStorageFailing = await writeInTurn(() => isClosed || work()).then(
      () => false,
      () => true,
    );
    if (isStorageFailing !== store.getState().isStorageFailing) {
      store.setState({ isStorageFailing });
    }
  }

  /** Applies `[{ type, input }]` at once and queues them. If one is refused, none is applied. */
  async function dispatch(commands) {
    const issuedAt = clock.now();
    // Through JSON, so the command that runs now is exactly the one stored and sent.
    const mutations = JSON.parse(
      JSON.stringify(commands.map(({ type, input }) => ({ id: newId(), type, issuedAt, input }))),
    );
    await inTurn(async () => {
      let { tables } = store.getState();
      for (const mutation of mutations) tables = await withCommand(tables, mutation, context());
      mutations.forEach(outbox.add);
      show(tables);
    });
    await write(outbox.storeAdded);
    return mutations;
  }

  /** Runs a command and drops the result, so that the first real one does not wait for its code. */
  function warmUp() {
    const mutation = { id: newId(), type: "family.update", issuedAt: clock.now(), input: {} };
    return withOutbox(confirmed, [mutation], context());
  }

  /** Takes in a pull, which already holds the effects of the commands in `answeredIds`. */
  async function takeIn(pull, answeredIds) {
    const isIdle = pull.cursor === cursor && answeredIds.size === 0;
    if (isIdle && !store.getState().isStorageFailing) return;

    const before = confirmed;
    const after = withoutOldRecords(
      withChanges(pull.reset ? emptyTables() : before, pull),
      pull.now,
    );
    await inTurn(() => {
      confirmed = after;
      cursor = pull.cursor;
      outbox.drop(answeredIds);
      return replay();
    });
    await write(async () => {
      // The server has the dropped commands, so on a full device their room is freed regardless.
      await cache.save(before, after, pull.cursor).finally(outbox.removeDropped);
      await outbox.storeAdded();
    });
  }

  /** Moves `minute` and `today` on. Unsent commands are replayed on a new day, as they read it. */
  async function keepTime() {
    const { tables, today, minute } = store.getState();
    if (currentMinute() === minute) return;
    const time = timeOf(tables);
    if (time.today === today) store.setState(time);
    else await inTurn(replay);
  }

  function close() {
    return writeInTurn(() => {
      isClosed = true;
    });
  }

  await replay();
  return {
    store,
    dispatch,
    warmUp,
    takeIn,
    keepTime,
    close,
    cursor: () => cursor,
    isClosed: () => isClosed,
  };
}
