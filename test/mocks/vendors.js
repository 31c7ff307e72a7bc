import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import express from "express";

/**
 * One loopback server in place of every vendor. Its `fetch` sends `https://host/path` to the route
 * `/host/path`, so no request can leave the machine and a wrong address finds no route.
 */
export async function startVendors() {
  const routes = express().use(express.json(), express.urlencoded());
  const server = routes.listen(0, "127.0.0.1");
  await once(server, "listening");
  const origin = `http://127.0.0.1:${server.address().port}`;
  const folder = mkdtempSync(join(tmpdir(), "pennywren-keys-"));

  function saveFile(name, content) {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  }

  /** A key like those that Apple's developer site hands out. */
  function issueAppleKey(name) {
    const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
    return { file: saveFile(name, privateKey.export({ type: "pkcs8", format: "pem" })), publicKey };
  }

  function close() {
    server.close();
    server.closeAllConnections();
    rmSync(folder, { recursive: true });
  }

  return {
    routes,
    fetch: (url, options) => fetch(`${origin}/${String(url).replace("https://", "")}`, options),
    saveFile,
    issueAppleKey,
    close,
  };
}

export async function unreachable() {
  throw new TypeError("fetch failed");
}

export function bearerToken(request) {
  return request.headers.authorization.replace(/^bearer /i, "");
}
