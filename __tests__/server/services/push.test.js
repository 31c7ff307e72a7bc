import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "@jest/globals";
import { jwtVerify } from "jose";
import { createPush } from "../../../server/services/push/index.js";
import { startApns } from "../../../test/mocks/apns.js";
import { mockGoogleAccount } from "../../../test/mocks/googleAccount.js";
import { bearerToken, startVendors } from "../../../test/mocks/vendors.js";

const ALERT = {
  title: "Ava is done 🎉",
  body: "Morning is waiting for you.",
  data: { type: "submitted", round: 1 },
  collapseId: `${randomUUID()}:${randomUUID()}:2027-01-04`,
};

let vendors, apns, apnsKey, push, fcmMessages, fcmAnswers, waits;

beforeAll(async () => {
  [vendors, apns] = await Promise.all([startVendors(), startApns()]);
  apnsKey = vendors.issueAppleKey("push.p8");
  const settings = {
    APNS_KEY_FILE: apnsKey.file,
    APNS_KEY_ID: "KEY1",
    APPLE_TEAM_ID: "TEAM1",
    FCM_SERVICE_ACCOUNT_FILE: mockGoogleAccount(vendors, {
      host: "fcm.googleapis.com",
      scope: "https://www.googleapis.com/auth/firebase.messaging",
    }),
  };
  const route = "/fcm.googleapis.com/v1/projects/wren-project/messages\\:send";
  vendors.routes.post(route, (request, response) => {
    const { status = 200, headers = {}, details } = fcmAnswers.shift() ?? {};
    fcmMessages.push(request.body.message);
    response.status(status).set(headers);
    response.json(status === 200 ? { name: "message-1" } : { error: { code: status, details } });
  });
  push = createPush(settings, {
    fetch: vendors.fetch,
    apnsConnection: apns.connection,
    wait: async (ms) => waits.push(ms),
  });
});

beforeEach(() => {
  [fcmMessages, fcmAnswers, waits] = [[], [], []];
});

afterAll(async () => {
  await push.close();
  apns.close();
  vendors.close();
});

test("names the platforms that it can reach, and refuses another", async () => {
  expect(push.platforms).toEqual(["ios", "android"]);
  await expect(push.send({ pushToken: "a1", platform: "web" }, ALERT)).rejects.toThrow("web");
});

describe("APNs", () => {
  const send = (pushToken, alert = ALERT) => push.send({ pushToken, platform: "ios" }, alert);

  test("gets the alert signed with the team's key, its data under body", async () => {
    expect(await send("a1b2")).toBe("sent");

    const request = apns.received.at(-1);
    const token = await jwtVerify(bearerToken(request), apnsKey.publicKey, { issuer: "TEAM1" });
    expect(token.protectedHeader.kid).toBe("KEY1");
    expect(request.headers).toMatchObject({
      ":path": "/3/device/a1b2",
      "apns-topic": "app.pennywren",
      "apns-push-type": "alert",
    });
    expect(request.payload).toEqual({
      aps: { alert: { title: ALERT.title, body: ALERT.body }, sound: "default" },
      body: ALERT.data,
    });
  });

  test("collapses alerts of one run, but not runs that differ only in their date", async () => {
    for (const collapseId of [ALERT.collapseId, ALERT.collapseId, `${ALERT.collapseId}1`]) {
      await send("a1b2", { ...ALERT, collapseId });
    }

    const ids = apns.received.slice(-3).map(({ headers }) => headers["apns-collapse-id"]);
    expect(ids[1]).toBe(ids[0]);
    expect(ids[2]).not.toBe(ids[0]);
  });

  test("a token is gone after 410, and kept after BadDeviceToken", async () => {
    expect(await send("uninstalled")).toBe("gone");
    await expect(send("of-another-environment")).rejects.toMatchObject({
      code: "BadDeviceToken",
      message: expect.stringContaining("BadDeviceToken"),
    });
  });

  test("a token stays one part of the path", async () => {
    await send("a/b?c");
    expect(apns.received.at(-1).headers[":path"]).toBe("/3/device/a%2Fb%3Fc");
  });
});

describe("FCM", () => {
  const send = () => push.send({ pushToken: "droid-1", platform: "android" }, ALERT);

  test("gets the alert on the approvals channel, its data as strings", async () => {
    expect(await send()).toBe("sent");
    expect(fcmMessages).toMatchObject([
      {
        token: "droid-1",
        notification: { title: ALERT.title, body: ALERT.body },
        data: { type: "submitted", round: "1" },
        android: { priority: "HIGH", notification: { channel_id: "approvals" } },
      },
    ]);
  });

  test("a token is gone after UNREGISTERED, and kept after any other 404", async () => {
    fcmAnswers = [{ status: 404, details: [{ errorCode: "UNREGISTERED" }] }, { status: 404 }];

    expect(await send()).toBe("gone");
    await expect(send()).rejects.toThrow("404");
  });

  test("waits as long as Retry-After says, then sends again", async () => {
    fcmAnswers = [{ status: 429, headers: { "Retry-After": "45" } }];

    expect(await send()).toBe("sent");
    expect(waits).toEqual([45_000]);
    expect(fcmMessages).toHaveLength(2);
  });

  test("gives up after three tries", async () => {
    fcmAnswers = Array(9).fill({ status: 503 });

    await expect(send()).rejects.toThrow("503");
    expect(fcmMessages).toHaveLength(3);
  });
});
