import { memoryAccounts } from "./accounts.js";
import { memoryCodes } from "./codes.js";
import { memoryFamilies } from "./families.js";
import { Rows } from "./rows.js";

/** The store of server/db/store.js, for someone without PostgreSQL. It forgets all at exit. */
export function createMemoryStore() {
  const db = {
    accounts: new Rows(),
    attempts: new Rows(),
    codes: new Rows(),
    devices: new Rows(),
    entitlements: new Rows(),
    families: new Rows(),
    sessions: new Rows(),
  };

  return {
    ...memoryAccounts(db),
    ...memoryCodes(db),
    ...memoryFamilies(db),
    ping: async () => {},
    close: async () => {},
  };
}
