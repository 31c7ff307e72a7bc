import { Router } from "express";
import { z } from "zod/v3";
import { password } from "../../domain/schemas/account.js";
import { parseInput, string } from "../../domain/schemas/fields.js";
import { deleteAccount } from "../accounts/deletion.js";
import { identityTokenSchema, proveIdentity, PROVIDERS } from "../accounts/identities.js";
import { checkPassword, hashPassword } from "../accounts/passwords.js";
import { ApiError } from "../apiError.js";

const passwordProofSchema = z.object({ password: string() });
const identityProofSchema = identityTokenSchema.extend({ provider: z.enum(PROVIDERS) });
const newPasswordSchema = z.object({ currentPassword: string().nullish(), password });

export function accountRoutes(context) {
  const { store, signedIn } = context;
  const router = Router();

  async function accountOf({ parent }) {
    const account = await store.accounts.find(parent.uid);
    if (!account) throw new ApiError("unauthorized");
    return account;
  }

  // Both refuse with 403, since a 401 would tell the app that its session had ended.
  async function demandPassword(account, typed) {
    const isRight = account.passwordHash && (await checkPassword(context, account, typed));
    if (!isRight) throw new ApiError("wrong_password");
  }

  async function demandIdentity(account, { provider, ...credential }) {
    const person =
      provider === account.provider && (await proveIdentity(context, provider, credential));
    if (!person || person.subject !== account.subject) throw new ApiError("bad_identity");
  }

  router.get("/account", signedIn, async (req, res) => {
    const { uid, email, familyId, passwordHash, provider } = await accountOf(req);
    const providers = provider ? [provider] : [];
    res.json({ uid, email, familyId, hasPassword: Boolean(passwordHash), providers });
  });

  router.post("/account/verify", signedIn, async (req, res) => {
    const account = await accountOf(req);
    if (req.body?.provider) {
      await demandIdentity(account, parseInput(identityProofSchema, req.body));
    } else {
      await demandPassword(account, parseInput(passwordProofSchema, req.body).password);
    }
    res.status(204).end();
  });

  router.post("/account/password", signedIn, async (req, res) => {
    const body = parseInput(newPasswordSchema, req.body);
    const account = await accountOf(req);
    if (!account.email) throw new ApiError("no_email");
    if (account.passwordHash) await demandPassword(account, body.currentPassword ?? "");

    const isSet = await store.accounts.setPassword(account.uid, await hashPassword(body.password));
    if (!isSet) throw new ApiError("email_taken");
    await store.sessions.endAll(account.uid, { except: req.parent.sessionId });
    res.status(204).end();
  });

  router.delete("/account", signedIn, async (req, res) => {
    await deleteAccount(context, await accountOf(req));
    res.status(204).end();
  });

  return router;
}
