import { Router } from "express";
import { z } from "zod/v3";
import { parseInput, text, uuid } from "../../domain/schemas/fields.js";
import { ApiError, throwUnavailable } from "../apiError.js";
import { saveSubscription } from "../family/premium.js";

const receiptSchema = z.object({ store: text(20), receipt: text(20_000) });

export function billingRoutes(context) {
  const { store, receipts, clock, inFamily } = context;
  const router = Router();

  // Someone who deleted their family and began again is still paying, and may bring it along.
  async function wasBoughtForAnother(subscription, familyId) {
    const boughtFor = uuid.safeParse(subscription.familyId).data;
    if (!boughtFor || boughtFor === familyId) return false;
    return Boolean(await store.families.findOwnerUid(boughtFor));
  }

  router.post("/billing/receipts", inFamily, async (req, res) => {
    const { store: source, receipt } = parseInput(receiptSchema, req.body);
    const { familyId } = req.parent;
    if (!receipts?.stores.includes(source)) throw new ApiError("not_configured");

    const subscription = await receipts.verify(source, receipt).catch(throwUnavailable);
    if (!subscription) throw new ApiError("bad_receipt");
    if (await wasBoughtForAnother(subscription, familyId)) throw new ApiError("receipt_in_use");

    const { productId, expiresAt } = await saveSubscription(
      context,
      familyId,
      source,
      subscription,
    );
    res.json({ entitlement: { productId, expiresAt, active: new Date(expiresAt) > clock.now() } });
  });

  return router;
}
