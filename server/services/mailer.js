import nodemailer from "nodemailer";
import { isConfigured } from "./serviceSettings.js";

export function createMailer(env) {
  if (!isConfigured(env, ["SMTP_URL", "MAIL_FROM"])) return null;
  if (!/^smtps?:\/\//.test(env.SMTP_URL)) {
    throw new Error("SMTP_URL must start with smtp:// or smtps://.");
  }
  const transport = nodemailer.createTransport(env.SMTP_URL, { from: env.MAIL_FROM });

  async function send({ to, subject, text }) {
    // As a plain string, an address with a comma in it would be read as a list of recipients.
    await transport.sendMail({ to: { address: to }, subject, text });
  }

  return { send };
}
