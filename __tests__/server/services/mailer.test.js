import { text } from "node:stream/consumers";
import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { SMTPServer } from "smtp-server";
import { createMailer } from "../../../server/services/mailer.js";

const MAIL = { to: "sam@family.example", subject: "Your code", text: "It is 123456." };
const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  onAuth({ username, password }, session, done) {
    done(password === "p@ss" ? null : new Error("Wrong password"), { user: username });
  },
  async onData(stream, { envelope }, done) {
    inbox.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
    done();
  },
});

beforeAll(() => new Promise((resolve) => smtp.listen(0, "127.0.0.1", resolve)));
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

function openMailer(password = "p%40ss") {
  return createMailer({
    SMTP_URL: `smtp://wren:${password}@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: "Pennywren <hello@wren.example>",
  });
}

test("signs in to the SMTP server and delivers the mail", async () => {
  await openMailer().send(MAIL);

  const { to, raw } = inbox.at(-1);
  expect(to).toEqual(["sam@family.example"]);
  expect(raw).toContain("From: Pennywren <hello@wren.example>");
  expect(raw).toContain("Subject: Your code");
  expect(raw).toContain("It is 123456.");
});

test("a comma in the address does not make two recipients", async () => {
  const to = "sam@family.example, lee@other.example";
  await expect(openMailer().send({ ...MAIL, to })).rejects.toThrow("valid address");
});

test("a line break in the subject adds no header", async () => {
  await openMailer().send({ ...MAIL, subject: "Hi\r\nBcc: lee@other.example" });

  expect(inbox.at(-1).to).toEqual([MAIL.to]);
  expect(inbox.at(-1).raw).not.toMatch(/^Bcc:/m);
});

test("throws when the SMTP server refuses", async () => {
  await expect(openMailer("wrong").send(MAIL)).rejects.toThrow("Wrong password");
});
