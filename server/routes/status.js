import { Router } from "express";
import { throwUnavailable } from "../apiError.js";

export function statusRoutes({ store, identity, mailer, receipts, push }) {
  const router = Router();

  router.get("/health", async (req, res) => {
    await store.ping().catch(throwUnavailable);
    res.json({ ok: true });
  });

  router.get("/config", (req, res) => {
    res.json({
      signIn: identity?.providers ?? [],
      passwordReset: Boolean(mailer),
      billing: receipts?.stores ?? [],
      push: push?.platforms ?? [],
    });
  });

  return router;
}
