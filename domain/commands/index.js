import { z } from "zod/v3";

import { dayOf, earlier, later } from "../days.js";
import { Refusal } from "../refusal.js";
import { instant, parseInput, string, uuid } from "../schemas/fields.js";
import { checklistCommands } from "./checklist.js";
import { childCommands } from "./children.js";
import { dayOffCommands } from "./daysOff.js";
import { decisionCommands } from "./decisions.js";
import { entryCommands } from "./entries.js";
import { familyCommands } from "./family.js";
import { puzzleCommands } from "./puzzles.js";
import { rewardCommands } from "./rewards.js";
import { routineCommands } from "./routines.js";

const COMMANDS = new Map(
  Object.entries({
    ...familyCommands,
    ...childCommands,
    ...routineCommands,
    ...dayOffCommands,
    ...checklistCommands,
    ...decisionCommands,
    ...rewardCommands,
    ...puzzleCommands,
    ...entryCommands,
  }),
);

const mutationSchema = z.object({ id: uuid, type: string(), issuedAt: instant });

/**
 * Runs one change to a family, the same way on a device and on the server. Throws a Refusal, after
 * which the caller discards the transaction. May return an event for the server to act on.
 *
 * `tx` holds one family's records:
 *   get(table, id), list(table, childId?), put(table, record)
 *   remove(table, id)  a child takes all of their records along
 *   wasRemoved(table, id)  tells a deleted record from one that never was
 *   addCoins({ childId, amount, held, kind, sourceId, at })  the only way a balance changes
 */
export async function runCommand(tx, mutation, { familyId, parentUid, now }) {
  const { id, type, issuedAt } = parseInput(mutationSchema, mutation);
  const command = COMMANDS.get(type);
  if (!command) throw new Refusal("unknown_command");
  const input = parseInput(command.schema, mutation.input);

  const family = await tx.get("families", familyId);
  return command.apply(tx, input, {
    id,
    issuedAt: earlier(later(issuedAt, family.createdAt), now),
    now,
    today: dayOf(now, family.timeZone),
    family,
    parentUid,
  });
}
