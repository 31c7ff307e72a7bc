import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const ROOT = fileURLToPath(new URL("..", import.meta.url));
const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs Expo's command line with no network and no questions. */
export function spawnExpo(args, env) {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: ROOT,
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
}

export async function exportApp(args) {
  const [code] = await once(spawnExpo(["export", ...args]), "exit");
  if (code !== 0) throw new Error("The export failed.");
}
