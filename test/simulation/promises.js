import assert from "node:assert/strict";
import { effectOf, readMoves, readRuns } from "../../domain/history.js";
import { runIdOf } from "../../domain/runs.js";
import { TABLES } from "../../domain/tables.js";

// A device keeps only the newest refusals to show.
const REFUSALS_KEPT = 20;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const byId = (records = []) =>
  Object.fromEntries([...records].map((record) => [record.id, record]));

export function checkDeviceEqualsServer(device, records) {
  const { tables, unsent } = device.state();
  assert.equal(unsent.length, 0, "An outbox did not drain.");
  for (const table of TABLES) {
    assert.deepEqual({ [table]: byId(tables[table].values()) }, { [table]: byId(records[table]) });
  }
}

export function checkEveryCommandSettled({ devices, network }, { runs = [], children }, ledger) {
  const statuses = new Map();
  for (const { id, status } of network.results) {
    assert.equal(status, statuses.get(id) ?? status, "A command sent again got another answer.");
    statuses.set(id, status);
  }

  const sent = network.delivered.flatMap(({ data }) => data.mutations ?? []);
  const unticked = new Set(sent.flatMap(({ input }) => input.tickIds ?? []));

  function checkApplied({ id, type, input }) {
    if (!byId(children)[input.childId]) return;
    if (["purchase.create", "puzzle.unlock"].includes(type) || input.amount > 0) {
      const rows = ledger.filter((row) => row.source_id === id && row.kind !== "refund");
      assert.equal(rows.length, 1, `${type} did not move coins exactly once.`);
    }
    if (type === "run.tick") {
      const run = byId(runs)[runIdOf(input)];
      const wasHandedIn = run.submittedAt !== null;
      assert.ok(byId(run.ticks)[id] || unticked.has(id) || wasHandedIn, "A tick was lost.");
    }
  }

  for (const { acknowledged, refusalsShown } of devices) {
    const isListFull = refusalsShown.size >= REFUSALS_KEPT;
    for (const mutation of acknowledged) {
      const { id, type } = mutation;
      assert.ok(statuses.has(id), `${type} never reached the server.`);
      if (statuses.get(id) === 200) checkApplied(mutation);
      else
        assert.ok(refusalsShown.has(id) || isListFull, `${type} was refused, and nobody was told.`);
    }
  }
}

export function checkCoinRules({ children = [], runs = [], purchases = [], history = [] }, ledger) {
  const total = (matches) => sum(ledger.filter(matches).map((row) => row.amount));

  for (const { id, coinBalance, heldCoins } of children) {
    const pending = purchases.filter(
      ({ childId, status }) => childId === id && status === "pending",
    );
    const months = history.filter(({ childId }) => childId === id);
    const earned = sum(months.flatMap(readRuns).map((run) => run.coins));
    const moved = sum(months.flatMap(readMoves).map(effectOf));

    assert.ok(coinBalance >= 0, "A balance is below 0.");
    assert.equal(
      coinBalance,
      total((row) => row.child_id === id),
      "A balance is not its ledger's sum.",
    );
    assert.equal(coinBalance, earned + moved, "A balance is not what statistics add up to.");
    assert.equal(
      heldCoins,
      sum(pending.map(({ price }) => price)),
      "Held coins are not the pending purchases.",
    );
  }

  for (const { id, status, coinValue, coinsAwarded } of runs) {
    assert.equal(
      coinsAwarded,
      total((row) => row.source_id === id),
      "A run's coins are not its ledger's sum.",
    );
    assert.ok(
      status === "approved" ? coinsAwarded === coinValue : coinsAwarded <= (coinValue ?? 0),
      "A run did not pay its value.",
    );
  }
}
