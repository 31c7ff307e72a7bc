import { afterAll, afterEach, beforeAll } from "@jest/globals";
import { addMinutes } from "date-fns/addMinutes";
import { MINUTES_A_DAY } from "../domain/days.js";
import { startTestServer } from "./server.js";

export const BOTH_STORES = [
  ["PostgreSQL", { memory: false }],
  ["memory", { memory: true }],
];

const MONDAY_NOON = "2027-01-04T12:00:00.000Z";

/** A server for the tests around this call. Each of them starts on Monday at noon. */
export function serverForTests(options) {
  const server = {
    passMinutes: (minutes) => server.clock.set(addMinutes(server.clock.now(), minutes)),
    passDays: (days) => server.passMinutes(days * MINUTES_A_DAY),
  };
  const resetClock = () => server.clock.set(MONDAY_NOON);

  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    resetClock();
  });
  afterEach(resetClock);
  afterAll(() => server.close());
  return server;
}
