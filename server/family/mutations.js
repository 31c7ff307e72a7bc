import { runCommand } from "../../domain/commands/index.js";
import { Refusal } from "../../domain/refusal.js";
import { uuid } from "../../domain/schemas/fields.js";
import { ApiError } from "../apiError.js";
import { alertParents } from "./alerts.js";

/**
 * Applies a batch in one transaction, and resolves to a result for each mutation. A result commits
 * with its changes, so an id that has been seen is answered from the record and not run again.
 */
export async function applyMutations(parts, { familyId, uid }, mutations) {
  const { store, clock, log } = parts;
  const ids = mutations.map((mutation) => uuid.safeParse(mutation?.id).data);
  const events = [];

  async function apply(tx, mutation) {
    const context = { familyId, parentUid: uid, now: clock.now().toISOString() };
    try {
      const event = await tx.atomically(() => runCommand(tx, mutation, context));
      if (event) events.push(event);
      return { status: 200 };
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof ApiError)) throw error;
      if (error.cause) log.warn({ err: error.cause }, "the database refused a command");
      return { status: error.status, error: error.toJSON() };
    }
  }

  const results = await store.withFamily(familyId, async (tx) => {
    const stored = await tx.findResults(ids.filter(Boolean));
    const earlier = new Map(stored.map((result) => [result.id, result]));
    const fresh = new Map();
    const answers = [];
    for (const [index, mutation] of mutations.entries()) {
      const id = ids[index];
      const { status, error } = earlier.get(id) ?? fresh.get(id) ?? (await apply(tx, mutation));
      if (id && !earlier.has(id)) fresh.set(id, { id, status, error });
      answers.push({
        id: typeof mutation?.id === "string" ? mutation.id : null,
        status,
        ...(error && { error }),
      });
    }
    await tx.saveResults([...fresh.values()]);
    return answers;
  });

  await actOn(events, parts, familyId);
  return results;
}

async function actOn(events, parts, familyId) {
  const { media, background } = parts;
  const submits = events.filter((event) => event.type === "submitted");
  if (submits.length > 0)
    background.run("alerting parents", () => alertParents(parts, familyId, submits));

  for (const { imagePath } of events.filter((event) => event.type === "imageRemoved")) {
    await background.run("removing an image", () => media.remove(familyId, imagePath));
  }
}
