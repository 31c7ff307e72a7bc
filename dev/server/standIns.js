import { createFakeIdentity } from "../../test/fakes/identity.js";
import { createFakeReceipts } from "../../test/fakes/receipts.js";

/** The server's outside services, with nothing leaving the machine. */
export function createStandIns({ print = () => {} } = {}) {
  return {
    push: createPrintingPush(print),
    mailer: createPrintingMailer(print),
    identity: createFakeIdentity(),
    receipts: createFakeReceipts(),
  };
}

function createPrintingPush(print) {
  const sent = [];
  const goneTokens = new Set();

  async function send({ pushToken, platform }, alert) {
    if (goneTokens.has(pushToken)) return "gone";
    sent.push({ pushToken, platform, ...alert });
    print(`Push to ${platform}: ${alert.title}. ${alert.body}`);
    return "sent";
  }

  return { platforms: ["ios", "android", "web"], send, close: async () => {}, sent, goneTokens };
}

function createPrintingMailer(print) {
  const sent = [];

  async function send(mail) {
    sent.push(mail);
    print(`Mail to ${mail.to}: ${mail.subject}\n${mail.text}`);
  }

  return { send, sent };
}
