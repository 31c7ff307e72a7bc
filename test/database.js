import { randomBytes } from "node:crypto";
import { localDatabaseUrl, queryOnce } from "../dev/server/localDatabase.js";

/** An empty database of its own, on the server that DATABASE_URL names, or else the local one. */
export async function createTestDatabase() {
  const adminUrl = process.env.DATABASE_URL || localDatabaseUrl("postgres");
  const name = `pennywren_test_${randomBytes(6).toString("hex")}`;
  await queryOnce(adminUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);

  return {
    url: adminUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    drop: () => queryOnce(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
