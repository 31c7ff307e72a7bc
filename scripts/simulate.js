import { parseArgs } from "node:util";
import { startTestServer } from "../test/server.js";
import { startServerProcess } from "../test/serverProcess.js";
import { simulate } from "../test/simulation/index.js";

const { values } = parseArgs({
  options: { from: { type: "string", default: "1" }, seeds: { type: "string", default: "100" } },
});
const [first, count] = [Number(values.from), Number(values.seeds)];
if (!Number.isInteger(first) || !(count >= 1)) {
  console.error("Usage: npm run simulate -- [--from <first seed>] [--seeds <how many>]");
  process.exit(2);
}

const server = await startTestServer();
const second = await startServerProcess(server, { entry: "dev/server/index.js" });
const totals = { passed: 0, commands: 0, refused: 0 };

for (let seed = first; seed < first + count; seed += 1) {
  try {
    const { commands, refused } = await simulate({
      servers: [server, second],
      query: server.query,
      seed,
    });
    totals.passed += 1;
    totals.commands += commands;
    totals.refused += refused;
  } catch (error) {
    console.error(`Seed ${seed} failed: ${error.stack}`);
    process.exitCode = 1;
  }
}

console.log(
  `${totals.passed} of ${count} seeds passed, with ${totals.commands} commands, of which the server refused ${totals.refused}.`,
);
await second.stop();
await server.close();
