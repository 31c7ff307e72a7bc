import { Router } from "express";
import { z } from "zod/v3";
import { parseInput, text } from "../../domain/schemas/fields.js";

export const deviceId = text(128);

const deviceSchema = z.object({
  id: deviceId,
  pushToken: text(4096).nullable().default(null),
  platform: z.enum(["ios", "android", "web"]),
});

export function deviceRoutes({ store: { devices }, signedIn }) {
  const router = Router();

  router.post("/devices", signedIn, async (req, res) => {
    const device = parseInput(deviceSchema, req.body);
    // Whoever used this device before may have signed out with no connection.
    if (device.pushToken) await devices.forgetToken(device.pushToken);
    await devices.save({ ...device, parentUid: req.parent.uid, sessionId: req.parent.sessionId });
    res.status(204).end();
  });

  return router;
}
