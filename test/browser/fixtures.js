import { test as base, expect } from "@playwright/test";

import { startTestServer } from "../server.js";
import { createServerFamily } from "../serverFamily.js";
import { DEV_BUILD, openOnDevice, TEST_NOW } from "./device.js";

// Chromium itself logs this for each refused or offline request. The app did not.
const NETWORK_NOTICE = /^Failed to load resource/;

export { expect };

export const test = base.extend({
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer({ webRoot: DEV_BUILD });
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  /** Devices take their time from the server, so `server.clock.set` moves them too. */
  async server({ workerServer }, provide) {
    workerServer.clock.set(TEST_NOW);
    await provide(workerServer);
  },

  /** A premium family with nobody in it yet. */
  async family({ server }, provide) {
    await provide(await createServerFamily(server, { createdAt: "2026-01-01T00:00:00.000Z" }));
  },

  /**
   * `openDevice(family, path, options)`, as `openOnDevice`. The test fails on any error that the app
   * logs or throws, and on any request that leaves loopback.
   */
  async openDevice({ browser, server }, provide) {
    const contexts = [];
    const faults = [];
    await provide((family, path = "/", options = {}) =>
      openOnDevice(browser, family, path, {
        url: server.url,
        ...options,
        prepare(context) {
          contexts.push(context);
          watchForFaults(context, faults);
          return options.prepare?.(context);
        },
      }),
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

function watchForFaults(context, faults) {
  context.on("weberror", (fault) => faults.push(fault.error().stack));
  context.on("console", (line) => {
    if (line.type() === "error" && !NETWORK_NOTICE.test(line.text())) faults.push(line.text());
  });
  context.on("request", (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith("http") && hostname !== "127.0.0.1") faults.push(request.url());
  });
}
