import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { accountQueries } from "./accounts.js";
import { attemptQueries } from "./attempts.js";
import { changesSince } from "./changes.js";
import { codeQueries } from "./codes.js";
import { openDatabase, throwUnreachable } from "./database.js";
import { deviceQueries } from "./devices.js";
import { entitlementQueries } from "./entitlements.js";
import { familyQueries, withFamily } from "./families.js";
import { sessionQueries } from "./sessions.js";

async function migrate(pool, log) {
  const dbClient = await pool.connect().catch(throwUnreachable);
  try {
    // The runner's own lock fails when it is taken. Servers that start together must take turns.
    await dbClient.query("SELECT pg_advisory_lock(hashtext('pennywren migrations'))");
    await runner({
      dbClient,
      dir: fileURLToPath(new URL("migrations", import.meta.url)),
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      noLock: true,
      log: (message) => log.debug(message),
    });
  } finally {
    // Closing the connection releases the lock.
    dbClient.release(true);
  }
}

/**
 * Everything the server remembers, on a migrated database. No SQL is written outside this folder.
 *
 * - `withFamily(familyId, work)` locks a family and hands `work` the `tx` that commands run on.
 * - `changesSince(familyId, version, now)` reads what a device at that version lacks.
 * - The rest are small groups of queries, for what is not synced.
 */
export async function openStore({ url, poolSize, log }) {
  const db = openDatabase({ url, poolSize, log });
  await migrate(db.pool, log);

  return {
    accounts: accountQueries(db),
    attempts: attemptQueries(db),
    codes: codeQueries(db),
    devices: deviceQueries(db),
    entitlements: entitlementQueries(db),
    families: familyQueries(db),
    sessions: sessionQueries(db),
    withFamily: (familyId, work) => withFamily(db, familyId, work),
    changesSince: (familyId, version, now) => changesSince(db, familyId, version, now),
    rateLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: db.pool,
        tableName: "rate_limits",
        tableCreated: true,
      }),
    ping: () => db.query("SELECT 1"),
    close: () => db.pool.end(),
  };
}
