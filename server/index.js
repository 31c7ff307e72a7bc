import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import closeWithGrace from "close-with-grace";
import { createSecrets } from "./accounts/secrets.js";
import { createApp } from "./app.js";
import { createBackground } from "./background.js";
import { openStore } from "./db/store.js";
import { exitWith } from "./exitWith.js";
import { startHousekeeping } from "./housekeeping.js";
import { listen } from "./http/listen.js";
import { createLog } from "./log.js";
import { createIdentity } from "./services/identity/index.js";
import { createMailer } from "./services/mailer.js";
import { openMedia } from "./services/media.js";
import { createPush } from "./services/push/index.js";
import { createReceipts } from "./services/receipts/index.js";
import { readSettings } from "./settings.js";

const WEB_BUILD = fileURLToPath(new URL("../dist", import.meta.url));

async function start(env) {
  const settings = readSettings(env);
  const log = createLog({ level: settings.LOG_LEVEL });
  const parts = {
    log,
    background: createBackground(log),
    clock: { now: () => new Date() },
    push: createPush(env),
    mailer: createMailer(env),
    identity: createIdentity(env),
    receipts: createReceipts(env),
    secrets: await createSecrets(settings.TOKEN_SECRET),
    media: await openMedia(settings.MEDIA_DIR),
    store: await openStore({
      url: settings.DATABASE_URL,
      poolSize: settings.DATABASE_POOL_SIZE,
      log,
    }),
  };

  const webRoot = existsSync(WEB_BUILD) ? WEB_BUILD : null;
  const app = createApp(parts, {
    webRoot,
    corsOrigins: settings.CORS_ORIGINS ?? [],
    connectOrigins: [settings.EXPO_PUBLIC_API_URL, settings.EXPO_PUBLIC_SENTRY_DSN].filter(Boolean),
    proxyHops: settings.PROXY_HOPS,
    perMinute: { requests: settings.REQUESTS_PER_MINUTE, signIns: settings.SIGN_INS_PER_MINUTE },
  });
  const listener = await listen(app, { port: settings.PORT, host: settings.HOST });
  const stopHousekeeping = startHousekeeping(parts);

  closeWithGrace({ delay: 20_000, logger: log }, async ({ signal, err }) => {
    log[err ? "fatal" : "info"]({ signal, err }, "stopping");
    stopHousekeeping();
    await listener.close();
    await parts.push?.close();
    await parts.background.settled();
    await parts.store.close();
  });
  log.info({ port: listener.port, webApp: Boolean(webRoot) }, "listening");
}

start(process.env).catch(exitWith);
