import { setImmediate } from "node:timers/promises";
import pg from "pg";

/** Stops any batch at its write to `table`, so that a fault can strike while it is half done. */
export async function stallWritesTo(server, table) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${table} IN EXCLUSIVE MODE`);

  async function isStalled() {
    const waiting = await client.query(
      `SELECT FROM pg_locks JOIN pg_database ON oid = database
       WHERE datname = current_database() AND relation = $1::regclass AND NOT granted`,
      [table],
    );
    return waiting.rowCount > 0;
  }

  return {
    async untilStalled() {
      while (!(await isStalled())) await setImmediate();
    },
    cutOtherConnections: () =>
      client.query(
        `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
      ),
    release: () => client.end(),
  };
}
