import { expect, jest, test } from "@jest/globals";
import { newFamily } from "../../test/apiClient.js";
import { serverForTests } from "../../test/serverForTests.js";

const server = serverForTests();

test("logs are JSON, and name a fault's place but nothing of a family", async () => {
  const family = await newFamily(server);
  await family.submit();
  await family.post(`/runs/${family.runId}/approve`, family.stamp());
  await family.post("/mutations", Buffer.from('{"name": "Ava'));

  // PostgreSQL quotes the value in its message.
  const fault = await server
    .query("SELECT $1::uuid", ["Ava\n    at Morning"])
    .catch((error) => error);
  jest.spyOn(server.store, "changesSince").mockRejectedValueOnce(fault);
  const answer = await family.get("/sync");
  expect(answer).toMatchObject({ status: 500, code: "server_error" });

  const lines = server.logLines.map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ route: "/runs/:runId/approve", status: 200 }),
  );
  expect(lines.find(({ err }) => err).err).toMatchObject({ code: "22P02", at: expect.any(Array) });
  const said = JSON.stringify([lines, answer.body]);
  for (const secret of [
    "Ava",
    "Morning",
    "Larks",
    family.user.email,
    family.child.id,
    family.accessToken,
  ]) {
    expect(said).not.toContain(secret);
  }
});
