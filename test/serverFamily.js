import bcrypt from "bcryptjs";

import { DEMO_PIN } from "../dev/demo/login.js";
import { TABLES } from "../domain/tables.js";
import { grantPremium } from "../server/family/premium.js";
import { newParent } from "./apiClient.js";
import { familyActions } from "./familyActions.js";
import { createMemoryFamily, familyRecord, FAR_FUTURE } from "./memoryFamily.js";

export const PIN = DEMO_PIN;

/**
 * A family on a dev server, with its owner's `session` and HTTP client (`owner`). Its actions write
 * straight to the store, at the time on the server's clock.
 */
export async function createServerFamily(
  server,
  { email, password, premium = true, createdAt, timeZone = "UTC", ...fields } = {},
) {
  const owner = await newParent(server, { email, password });
  const now = () => server.clock.now().toISOString();
  const familyId = crypto.randomUUID();
  const transact = (work) => server.store.withFamily(familyId, work);
  await server.store.families.create(
    familyRecord({
      id: familyId,
      ownerUid: owner.user.uid,
      pinHash: bcrypt.hashSync(PIN, 4),
      premiumUntil: null,
      timeZone,
      createdAt: createdAt ?? now(),
      ...fields,
    }),
  );
  const setPremium = (until) => grantPremium(server.store, familyId, until);
  if (premium) await setPremium(FAR_FUTURE);

  /** Gives a new family a past: `play` gets a memory family, whose records are then stored. */
  async function rehearse(play) {
    const record = await transact((tx) => tx.get("families", familyId));
    const past = createMemoryFamily({ ...record, premiumUntil: FAR_FUTURE });
    let result;
    await past.inOneTransaction(async () => (result = await play(past)));
    await transact(async (tx) => {
      for (const table of TABLES.filter((name) => name !== "families")) {
        for (const row of past.tables()[table].values()) await tx.put(table, row);
      }
      for (const row of past.ledger) await tx.addCoins(row);
    });
    return result;
  }

  const { accessToken, refreshToken, user } = owner;
  return {
    ...familyActions({ familyId, parentUid: user.uid, timeZone, transact, now }),
    session: { accessToken, refreshToken, user: { ...user, familyId } },
    owner,
    setPremium,
    rehearse,
  };
}
