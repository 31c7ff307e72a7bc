import compression from "compression";
import cors from "cors";
import express from "express";
import { LIMITS } from "../domain/limits.js";
import { createGuards } from "./http/guards.js";
import { answerFailure, refuseUnknownRoute } from "./http/failures.js";
import { limitByAddress } from "./http/rateLimits.js";
import { logRequests } from "./http/requestLog.js";
import { securityHeaders } from "./http/securityHeaders.js";
import { serveWebApp } from "./http/webApp.js";
import { accountRoutes } from "./routes/account.js";
import { authRoutes } from "./routes/auth.js";
import { billingRoutes } from "./routes/billing.js";
import { deviceRoutes } from "./routes/devices.js";
import { familyRoutes } from "./routes/family.js";
import { imageRoutes } from "./routes/images.js";
import { keyTransferRoutes } from "./routes/keyTransfers.js";
import { mutationRoutes } from "./routes/mutations.js";
import { passwordResetRoutes } from "./routes/passwordReset.js";
import { statusRoutes } from "./routes/status.js";
import { syncRoutes } from "./routes/sync.js";

const LIMITED_ROUTES = [
  mutationRoutes,
  imageRoutes,
  authRoutes,
  passwordResetRoutes,
  accountRoutes,
  familyRoutes,
  keyTransferRoutes,
  deviceRoutes,
  billingRoutes,
];

/**
 * The API, which keeps no state of its own.
 *
 * `parts` are `store`, `media`, `secrets`, `clock`, `log` and `background`, and the outside services
 * `push`, `mailer`, `identity` and `receipts`, each of which is null when it is not configured.
 */
export function createApp(
  parts,
  { corsOrigins, connectOrigins, proxyHops = 0, perMinute = {}, webRoot },
) {
  const context = { ...parts, ...createGuards(parts) };
  const limitRequests = limitByAddress(parts, "requests", perMinute.requests);

  const app = express();
  app.set("trust proxy", proxyHops);
  app.set("etag", false);
  app.use(logRequests(parts.log));
  app.use(securityHeaders(connectOrigins));
  app.use(cors({ origin: corsOrigins, exposedHeaders: "Retry-After", maxAge: 7200 }));
  // Compressing the small answer that follows a tick would cost more than it saves.
  app.use(compression({ threshold: "8kb" }));

  app.use(syncRoutes(context, limitRequests));
  app.use(statusRoutes(context));
  if (webRoot) app.use(serveWebApp(webRoot));

  app.use(limitRequests);
  app.use(["/auth", "/family/join"], limitByAddress(parts, "signIns", perMinute.signIns));
  app.use(express.json({ limit: LIMITS.bodyBytes }));
  app.use(LIMITED_ROUTES.map((routes) => routes(context)));

  app.use(refuseUnknownRoute);
  app.use(answerFailure(parts.log));
  return app;
}
