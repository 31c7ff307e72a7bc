import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { env } from "node:process";
import { parseArgs } from "node:util";
import closeWithGrace from "close-with-grace";

import { spawnExpo } from "../scripts/expo.js";
import { exitWith } from "../server/exitWith.js";
import { createDemoFamily } from "./demo/index.js";
import { DEMO_LOGIN, DEMO_PIN } from "./demo/login.js";
import { startDevServer } from "./server/devServer.js";

// .env is not read: it names the real database, which must never get the demo login.
async function start() {
  const { lan, memory } = parseArgs({
    options: { lan: { type: "boolean" }, memory: { type: "boolean" } },
  }).values;
  const address = lan ? lanAddress() : "localhost";
  const host = lan ? "0.0.0.0" : "127.0.0.1";
  const appPort = Number(env.APP_PORT || 8081);

  await checkPortIsFree(appPort, host);
  const server = await startDevServer({ memory, host });
  const demoIsMade = makeDemoOnce(server);

  const expo = spawnExpo(["start", "dev", `--port=${appPort}`, lan ? "--lan" : "--localhost"], {
    EXPO_UNSTABLE_HEADLESS: "1",
    EXPO_PUBLIC_API_URL: lan ? `http://${address}:${server.port}` : server.url,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  });
  const { close } = closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    // Half a demo family would never be finished.
    await demoIsMade;
    await server.close();
  });
  expo.on("exit", close);
  process.on("exit", () => expo.kill());

  await demoIsMade;
  console.log(`
  Pennywren is at http://${address}:${appPort}${lan ? `, or exp://${address}:${appPort} in Expo Go` : ""}
  Demo login: ${DEMO_LOGIN.email}, password ${DEMO_LOGIN.password}, PIN ${DEMO_PIN}
  The first visit builds the app, which can take a minute. Ctrl-C stops the app and the API.
`);
}

async function makeDemoOnce(server) {
  if (await server.store.accounts.findByEmail(DEMO_LOGIN.email)) return;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  await createDemoFamily(server, { ...DEMO_LOGIN, timeZone });
}

// Expo would ask about another port, and nobody could answer.
async function checkPortIsFree(port, host) {
  const probe = createServer().listen(port, host);
  await once(probe, "listening").catch(() => {
    throw new Error(`Port ${port} is taken: stop what is using it, or set APP_PORT to another.`);
  });
  await once(probe.close(), "close");
}

function lanAddress() {
  const network = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!network) throw new Error("This computer is on no network: join one, or leave out --lan.");
  return network.address;
}

await start().catch(exitWith);
