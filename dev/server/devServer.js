import { userInfo } from "node:os";
import { env } from "node:process";
import { fileURLToPath } from "node:url";
import express from "express";
import pg from "pg";
import { createSecrets } from "../../server/accounts/secrets.js";
import { createApp } from "../../server/app.js";
import { createBackground } from "../../server/background.js";
import { openStore } from "../../server/db/store.js";
import { listen } from "../../server/http/listen.js";
import { createLog } from "../../server/log.js";
import { openMedia } from "../../server/services/media.js";
import { createSettableClock } from "./clock.js";
import { devRoutes } from "./devRoutes.js";
import { findDevDatabase } from "./localDatabase.js";
import { createMemoryStore } from "./memory/index.js";
import { createStandIns } from "./standIns.js";

export const DEV_SECRET = "a secret for development and for tests only";

// pg looks for the current user only in $USER, which containers leave unset.
pg.defaults.user ??= userInfo().username;

/**
 * The real API with stand-ins for the outside services, a clock that can be set, and the /dev
 * routes. With `memory` it needs no PostgreSQL. A fault at start rejects with one sentence.
 */
export async function startDevServer({
  port = Number(env.PORT || 4000),
  host = "127.0.0.1",
  databaseUrl,
  mediaDir = env.MEDIA_DIR || fileURLToPath(new URL("../../media", import.meta.url)),
  memory = false,
  webRoot,
  quiet = false,
  log = createLog({ level: "warn" }),
} = {}) {
  const standIns = createStandIns(quiet ? {} : { print: console.log });
  const parts = {
    ...standIns,
    log,
    background: createBackground(log),
    clock: createSettableClock(),
    secrets: await createSecrets(DEV_SECRET),
    media: await openMedia(mediaDir),
    store: memory
      ? createMemoryStore()
      : await openStore({ url: databaseUrl || (await findDevDatabase()), poolSize: 6, log }),
  };

  const api = createApp(parts, {
    webRoot,
    corsOrigins: true,
    connectOrigins: ["http://127.0.0.1:*", "http://localhost:*"],
  });
  const app = express().use("/dev", devRoutes(parts)).use(api);
  const listener = await listen(app, { port, host }).catch(async (error) => {
    await parts.store.close();
    throw error;
  });

  async function close() {
    await Promise.all([listener.close(), listener.hangUp()]);
    await parts.background.settled();
    await parts.store.close();
  }

  return {
    ...parts,
    standIns,
    port: listener.port,
    url: `http://127.0.0.1:${listener.port}`,
    close,
  };
}
