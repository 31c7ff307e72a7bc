import { spawn } from "node:child_process";
import { on, once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import { DEV_SECRET } from "../dev/server/devServer.js";

const ROOT = fileURLToPath(new URL("..", import.meta.url));
const LISTENING = /(?:"port":|127\.0\.0\.1:)(\d+)/;

/** The settings with which another process shares a test server's database, pictures and tokens. */
export function settingsLike({ databaseUrl, mediaDir }) {
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDir,
    TOKEN_SECRET: DEV_SECRET,
    HOST: "127.0.0.1",
    PORT: "0",
  };
}

/** Runs an entry point beside `server`. Rejects with what it printed if it does not start. */
export async function startServerProcess(server, { entry = "server/index.js", env } = {}) {
  const child = spawn(process.execPath, [entry], {
    cwd: ROOT,
    env: { ...settingsLike(server), ...env },
  });
  const exited = once(child, "close");
  const complaints = text(child.stderr);
  const output = createInterface({ input: child.stdout });

  async function untilPrinted(pattern) {
    for await (const [line] of on(output, "line", { close: ["close"] })) {
      if (pattern.test(line)) return line.match(pattern);
    }
    throw new Error((await complaints).trim());
  }

  /** Resolves to the exit code. */
  async function stop(signal = "SIGTERM") {
    child.kill(signal);
    const [code] = await exited;
    return code;
  }

  const [, port] = await untilPrinted(LISTENING);
  return { url: `http://127.0.0.1:${port}`, port, pid: child.pid, untilPrinted, stop };
}
