import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { exportApp } from "./expo.js";

// Exports the release for each platform, and fails if a source map lists a file that must not ship.

const PLATFORMS = ["ios", "android", "web"];
const MUST_NOT_SHIP = /^\/(dev|test|__tests__|scripts|server)\//;

const output = mkdtempSync(join(tmpdir(), "pennywren-bundles-"));
try {
  const platforms = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const options = ["--source-maps", "--no-bytecode", "--output-dir", output];
  await exportApp([...platforms, ...options]);
  for (const platform of PLATFORMS) check(platform, modulesIn(platform));
} finally {
  rmSync(output, { recursive: true, force: true });
}

function modulesIn(platform) {
  const folder = join(output, "_expo/static/js", platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name), "utf8")).sources);
}

function check(platform, modules) {
  // Were the maps to spell paths another way, nothing would match and the check would always pass.
  if (!modules.includes("/App.js")) throw new Error(`The ${platform} map does not list /App.js.`);

  const strays = modules.filter((path) => MUST_NOT_SHIP.test(path));
  if (strays.length > 0) throw new Error(`The ${platform} release holds ${strays.join(", ")}.`);
  console.log(`${platform}: ${modules.length} modules, none from development or the server`);
}
