import { afterAll, beforeAll, describe, expect, jest, test } from "@jest/globals";
import { serverForTests } from "../../test/serverForTests.js";
import { startServerProcess } from "../../test/serverProcess.js";
import { simulate } from "../../test/simulation/index.js";

const SEEDS = [1, 2, 3, 4, 5];
const server = serverForTests();

describe("three devices and two API processes", () => {
  let second;
  beforeAll(async () => {
    second = await startServerProcess(server, { entry: "dev/server/index.js" });
  });
  afterAll(() => second.stop());

  test.each(SEEDS)("lose nothing and count nothing twice, from seed %i", async (seed) => {
    const { commands } = await simulate({ servers: [server, second], query: server.query, seed });
    expect(commands).toBeGreaterThan(10);
  });
});

test("the simulation catches a server that forgets which commands it has run", async () => {
  const { withFamily } = server.store;
  const forgetful = { findResults: () => [], saveResults: () => {} };
  const spy = jest
    .spyOn(server.store, "withFamily")
    .mockImplementation((familyId, work) =>
      withFamily(familyId, (tx) => work({ ...tx, ...forgetful })),
    );

  async function simulateAll() {
    for (const seed of SEEDS) await simulate({ servers: [server], query: server.query, seed });
  }
  await expect(simulateAll()).rejects.toThrow("A command sent again");
  spy.mockRestore();
});
