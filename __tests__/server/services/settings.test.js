import { fileURLToPath } from "node:url";
import { expect, test } from "@jest/globals";
import { createIdentity } from "../../../server/services/identity/index.js";
import { createMailer } from "../../../server/services/mailer.js";
import { createPush } from "../../../server/services/push/index.js";
import { createReceipts } from "../../../server/services/receipts/index.js";

const NOT_A_KEY = fileURLToPath(import.meta.url);
const APNS = { APNS_KEY_FILE: NOT_A_KEY, APNS_KEY_ID: "KEY1", APPLE_TEAM_ID: "TEAM1" };

test("a service whose settings are missing or blank is off", () => {
  const env = { APPLE_TEAM_ID: "TEAM1", SMTP_URL: "", GOOGLE_CLIENT_IDS: "" };
  for (const create of [createIdentity, createMailer, createPush, createReceipts]) {
    expect(create(env)).toBeNull();
  }
});

test.each([
  ["so set APNS_KEY_FILE and APPLE_TEAM_ID too", createPush, { APNS_KEY_ID: "KEY1" }],
  ["so set MAIL_FROM too", createMailer, { SMTP_URL: "smtp://127.0.0.1" }],
  ["must start with smtp://", createMailer, { SMTP_URL: "127.0.0.1", MAIL_FROM: "a@b.example" }],
  ["must be production or sandbox", createPush, { ...APNS, APNS_ENVIRONMENT: "prod" }],
  ["is not the right kind of file", createPush, APNS],
  ["gone.json, which cannot be read", createReceipts, { PLAY_SERVICE_ACCOUNT_FILE: "gone.json" }],
])("a wrong setting stops the start: %s", (message, create, env) => {
  expect(() => create(env)).toThrow(message);
});
