import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, expect, test } from "@jest/globals";
import { apiClient } from "../../test/apiClient.js";
import { serverForTests } from "../../test/serverForTests.js";

const BUNDLE = `entry-${"0a".repeat(16)}.js`;
const webRoot = mkdtempSync(path.join(tmpdir(), "pennywren-web-"));
writeFileSync(path.join(webRoot, "index.html"), "<title>Pennywren</title>");
writeFileSync(path.join(webRoot, "sw.js"), "");
writeFileSync(path.join(webRoot, BUNDLE), "start();".repeat(10_000));
afterAll(() => rmSync(webRoot, { recursive: true }));

const server = serverForTests({ memory: true, webRoot });
const visit = (address) =>
  apiClient(server).request("GET", address, undefined, { Accept: "text/html" });

test.each(["/", "/parent/approvals", "/child/puzzles/1"])("%s opens the app", async (address) => {
  const { body, headers } = await visit(address);
  expect(String(body)).toContain("Pennywren");
  expect(headers.get("Cache-Control")).toBe("no-cache");
});

test("only a file named by its content is cached for good, and it is compressed", async () => {
  const { headers } = await visit(`/${BUNDLE}`);
  expect(headers.get("Cache-Control")).toContain("immutable");
  expect(headers.get("Content-Encoding")).toMatch(/br|gzip/);
  expect((await visit("/sw.js")).headers.get("Cache-Control")).toBe("no-cache");
});

test("neither a missing script nor an API route gets the page", async () => {
  expect((await apiClient(server).get("/missing.js")).status).toBe(404);
  expect((await visit("/account")).status).toBe(401);
});
