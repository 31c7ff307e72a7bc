import { randomUUID } from "node:crypto";
import { Router } from "express";
import { z } from "zod/v3";
import { credentialsSchema } from "../../domain/schemas/account.js";
import { parseInput, string } from "../../domain/schemas/fields.js";
import {
  accountFor,
  identityTokenSchema,
  proveIdentity,
  PROVIDERS,
} from "../accounts/identities.js";
import { checkPassword, hashPassword } from "../accounts/passwords.js";
import { refreshSession, startSession } from "../accounts/sessions.js";
import { ApiError } from "../apiError.js";
import { deviceId } from "./devices.js";

// At sign-in a password of any length is simply right or wrong.
const loginSchema = credentialsSchema.extend({ password: string() });
const refreshSchema = z.object({ refreshToken: string() });
const logoutSchema = refreshSchema.extend({ deviceId: deviceId.nullish() });

export function authRoutes(context) {
  const { store, secrets } = context;
  const router = Router();

  router.post("/auth/register", async (req, res) => {
    const { email, password } = parseInput(credentialsSchema, req.body);
    const account = { uid: randomUUID(), email, passwordHash: await hashPassword(password) };
    if (!(await store.accounts.create(account))) throw new ApiError("email_taken");
    res.json(await startSession(context, account));
  });

  router.post("/auth/login", async (req, res) => {
    const { email, password } = parseInput(loginSchema, req.body);
    const account = (await store.accounts.findByEmail(email)) ?? { email };
    if (!(await checkPassword(context, account, password))) throw new ApiError("bad_credentials");
    res.json(await startSession(context, account));
  });

  for (const provider of PROVIDERS) {
    router.post(`/auth/${provider}`, async (req, res) => {
      const credential = parseInput(identityTokenSchema, req.body);
      const person = await proveIdentity(context, provider, credential);
      if (!person) throw new ApiError("bad_credentials");
      res.json(await startSession(context, await accountFor(store, provider, person)));
    });
  }

  router.post("/auth/refresh", async (req, res) => {
    const { refreshToken } = parseInput(refreshSchema, req.body);
    res.json(await refreshSession(context, refreshToken));
  });

  router.post("/auth/logout", async (req, res) => {
    const body = parseInput(logoutSchema, req.body);
    const claims = await secrets.readToken("refresh", body.refreshToken);
    if (claims) {
      const parent = await store.sessions.findParent(claims.sid);
      if (parent && body.deviceId) await store.devices.remove(parent.uid, body.deviceId);
      await store.sessions.end(claims.sid);
    }
    res.status(204).end();
  });

  return router;
}
