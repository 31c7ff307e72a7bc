import { randomUUID } from "node:crypto";
import { describe, expect, jest, test } from "@jest/globals";
import { newCoParent, newFamily } from "../../test/apiClient.js";
import { BOTH_STORES, serverForTests } from "../../test/serverForTests.js";

describe.each(BOTH_STORES)("alerts, on %s", (_, options) => {
  const server = serverForTests(options);

  async function register(parent, pushToken) {
    const id = randomUUID();
    expect((await parent.post("/devices", { id, pushToken, platform: "ios" })).status).toBe(204);
    return id;
  }

  async function takeAlerts() {
    await server.background.settled();
    return server.push.sent.splice(0);
  }

  test("each parent's device hears of a submit once, and no other family's", async () => {
    const family = await newFamily(server);
    await register(family, "owner");
    await register(family, null);
    await register(await newCoParent(server, family), "partner");
    await register(await newFamily(server), "stranger");

    const batch = [
      family.mutation("run.submit", family.today),
      ...family.ticks(),
      family.mutation("run.submit", family.today),
    ];
    await family.send(...batch);
    await family.send(...batch);
    await family.submit();

    const alerts = await takeAlerts();
    expect(alerts.map(({ pushToken }) => pushToken).sort()).toEqual(["owner", "partner"]);
    expect(alerts[0]).toMatchObject({
      title: "Ava finished Morning",
      data: { type: "submitted", runId: family.runId, url: "/parent/approvals" },
    });
  });

  test("a device that signed out, opted out, changed hands or lost its parent hears nothing", async () => {
    const family = await newFamily(server);
    const [leaver, removed] = [
      await newCoParent(server, family),
      await newCoParent(server, family),
    ];
    await register(leaver, "signed out");
    await leaver.post("/auth/logout", { refreshToken: leaver.refreshToken });
    await family.post("/devices", { id: await register(family, "opted out"), platform: "ios" });
    await register(family, "sold");
    await register(await newFamily(server), "sold");
    await register(removed, "removed");
    await family.delete(`/family/parents/${removed.user.uid}`);

    await family.submit();
    expect(await takeAlerts()).toEqual([]);
  });

  test("a token that the push service calls gone is forgotten", async () => {
    const family = await newFamily(server);
    await register(family, "uninstalled");
    server.push.goneTokens.add("uninstalled");

    await family.submit();
    await takeAlerts();
    expect(await server.store.devices.listReachable(family.familyId)).toEqual([]);
  });

  test("an alert that fails stops neither the submit nor the other alerts", async () => {
    const family = await newFamily(server);
    await register(family, "phone");
    await register(family, "tablet");
    jest.spyOn(server.push, "send").mockRejectedValueOnce(new Error("Unreachable"));

    expect((await family.submit()).at(-1).status).toBe(200);
    expect(await takeAlerts()).toHaveLength(1);
  });
});
