import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { startDevServer } from "../dev/server/devServer.js";
import { queryOnce } from "../dev/server/localDatabase.js";
import { createLog } from "../server/log.js";
import { createTestDatabase } from "./database.js";

/** The dev server on a free port, with a throwaway database and media folder. */
export async function startTestServer({ memory = false, webRoot, port = 0 } = {}) {
  const database = memory ? null : await createTestDatabase();
  const databaseUrl = database?.url;
  const mediaDir = await mkdtemp(path.join(tmpdir(), "pennywren-media-"));
  const logLines = [];
  const log = createLog({ destination: { write: (line) => logLines.push(line) } });
  const server = await startDevServer({
    port,
    databaseUrl,
    mediaDir,
    memory,
    webRoot,
    log,
    quiet: true,
  });

  /** Resolves to the rows. */
  async function query(sql, values) {
    return (await queryOnce(databaseUrl, sql, values)).rows;
  }

  /** Every row of every table, as one text to search. */
  async function dump() {
    const [{ xml }] = await query("SELECT schema_to_xml('public', false, false, '') AS xml");
    return xml;
  }

  async function close() {
    await server.close();
    await database?.drop();
    await rm(mediaDir, { recursive: true, force: true });
  }

  return { ...server, databaseUrl, mediaDir, logLines, query, dump, close };
}
