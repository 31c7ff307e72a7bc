import { addMinutes } from "date-fns/addMinutes";
import { Router } from "express";
import { typedCode } from "../../domain/schemas/account.js";
import { resetRequestSchema, resetSchema } from "../../domain/schemas/accountForms.js";
import { parseInput } from "../../domain/schemas/fields.js";
import { countAttempt, forgetAttempts, guess } from "../accounts/attempts.js";
import { hashPassword } from "../accounts/passwords.js";
import { newReadableCode } from "../accounts/secrets.js";
import { startSession } from "../accounts/sessions.js";
import { ApiError } from "../apiError.js";

const CODE_MINUTES = 15;

export function passwordResetRoutes(context) {
  const { store, secrets, clock, mailer, background } = context;
  const router = Router();

  async function mailCode(email) {
    const account = await store.accounts.findByEmail(email);
    if (!account || (await countAttempt(context, "resetMail", email)) > 0) return;

    const code = newReadableCode();
    await store.codes.replace({
      kind: "reset",
      key: secrets.digest(email),
      uid: account.uid,
      content: { digest: secrets.digest(typedCode.parse(code)) },
      expiresAt: addMinutes(clock.now(), CODE_MINUTES),
    });
    await mailer.send({
      to: email,
      subject: "Your Pennywren password code",
      text: [
        "Type this code in Pennywren to choose a new password:",
        code,
        `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, nothing has changed.`,
      ].join("\n\n"),
    });
  }

  async function takeCode(email, code) {
    const key = secrets.digest(email);
    const sent = await store.codes.find("reset", key);
    return (
      sent?.content.digest === secrets.digest(code) && store.codes.take("reset", key, clock.now())
    );
  }

  router.post("/auth/forgot", (req, res) => {
    const { email } = parseInput(resetRequestSchema, req.body);
    // Not awaited, so that not even the time taken shows whether the address has an account.
    if (mailer) background.run("mailing a reset code", () => mailCode(email));
    res.status(204).end();
  });

  router.post("/auth/reset", async (req, res) => {
    const { email, code, password } = parseInput(resetSchema, req.body);
    const isRight = await guess(context, "resetCode", email, () => takeCode(email, code));
    if (!isRight) throw new ApiError("bad_reset_code");

    const account = await store.accounts.findByEmail(email);
    await store.accounts.setPassword(account.uid, await hashPassword(password));
    await store.sessions.endAll(account.uid);
    await forgetAttempts(context, "password", email);
    res.json(await startSession(context, account));
  });

  return router;
}
