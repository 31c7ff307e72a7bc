import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { env } from "node:process";
import pg from "pg";
import { throwUnreachable } from "../../server/db/database.js";

const DEV_DATABASE = "pennywren_dev";
const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];

/** A database on this computer, reached as psql would: by socket, where no password is needed. */
export function localDatabaseUrl(database) {
  const { PGHOST, PGPORT = "5432", PGUSER = userInfo().username } = env;
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = PGHOST ?? socketFolder ?? "localhost";
  return `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}/${database}`;
}

export async function queryOnce(url, sql, values) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch(throwUnreachable);
  return client.query(sql, values).finally(() => client.end());
}

/** DATABASE_URL when it is set, or else a local database, which is made the first time. */
export async function findDevDatabase() {
  if (env.DATABASE_URL) return env.DATABASE_URL;

  const adminUrl = localDatabaseUrl("postgres");
  const { rowCount } = await queryOnce(adminUrl, "SELECT FROM pg_database WHERE datname = $1", [
    DEV_DATABASE,
  ]);
  if (rowCount === 0) {
    await queryOnce(adminUrl, `CREATE DATABASE ${DEV_DATABASE}`).catch(({ message }) => {
      throw new Error(
        `${DEV_DATABASE} cannot be created (${message}): create it, or set DATABASE_URL.`,
      );
    });
  }
  return localDatabaseUrl(DEV_DATABASE);
}
