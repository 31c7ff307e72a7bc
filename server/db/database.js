import pLimit from "p-limit";
import pg from "pg";

const WRITERS_SHARE = 0.8;

const { DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ);

// Records hold days and instants as strings; pg would make a day local midnight.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (day) => day);
types.setTypeParser(TIMESTAMPTZ, (instant) => parseInstant(instant).toISOString());

const statements = new Map();

// A named statement is parsed and planned once for each connection.
function statementFor(text) {
  if (!statements.has(text)) statements.set(text, { name: `s${statements.size}`, keys: null });
  return statements.get(text);
}

export function camelCase(column) {
  return column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
}

function queryOn(client) {
  return async function query(text, values) {
    if (!values) return client.query(text);

    const statement = statementFor(text);
    const { fields, rows } = await client.query({
      name: statement.name,
      text,
      values,
      rowMode: "array",
    });
    statement.keys ??= fields.map((field) => camelCase(field.name));
    return rows.map((row) => Object.fromEntries(statement.keys.map((key, i) => [key, row[i]])));
  };
}

/** A pool whose `query(sql, values)` resolves to rows with camelCase keys. */
export function openDatabase({ url, poolSize, log }) {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    types,
    connectionTimeoutMillis: 10_000,
    // A server that hangs must not keep a family locked.
    idle_in_transaction_session_timeout: 60_000,
  });

  // An "error" event with no listener ends the process. Each client logs its own, idle or in use;
  // the pool only repeats those of idle clients.
  pool.on("connect", (client) => {
    client.on("error", (err) => log.warn({ err }, "database connection lost"));
  });
  pool.on("error", () => {});

  async function transaction(work) {
    const client = await pool.connect();
    let connectionFault;
    try {
      await client.query("BEGIN");
      const result = await work(queryOn(client));
      await client.query("COMMIT");
      return result;
    } catch (error) {
      await client.query("ROLLBACK").catch((fault) => (connectionFault = fault));
      throw error;
    } finally {
      client.release(connectionFault);
    }
  }

  // Writers that wait for a lock or a slow disk must leave connections for everyone's polls.
  const inTurn = pLimit(Math.ceil(poolSize * WRITERS_SHARE));

  return { pool, query: queryOn(pool), transaction: (work) => inTurn(transaction, work) };
}

/** For the `catch` of a first connection: one sentence for whoever is starting the server. */
export function throwUnreachable(cause) {
  const reason = cause.message || cause.code;
  throw new Error(
    `PostgreSQL cannot be reached (${reason}): start it, or set DATABASE_URL to one that you can use.`,
  );
}
