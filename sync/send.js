import { LIMITS } from "../domain/limits.js";

const OWN_ROUTES = {
  "run.approve": ({ runId }) => [`/runs/${runId}/approve`, {}],
  "purchase.create": (input) => ["/purchases", input],
  "puzzle.unlock": ({ puzzleId, ...input }) => [`/puzzles/${puzzleId}/unlock`, input],
};

// No UTF-16 unit takes more than three bytes, so a batch of this length always fits the body.
const BATCH_LENGTH = Math.floor(LIMITS.bodyBytes / 3) - 1000;

/**
 * Sends as many of the first mutations as go in one request, and resolves to their results. Throws
 * on anything but each command's own verdict, so nothing else can drop one from the outbox.
 */
export async function sendFirst(api, mutations) {
  const isOwnRoute = mutations[0].type in OWN_ROUTES;
  const sent = isOwnRoute ? [mutations[0]] : firstBatch(mutations);
  const results = isOwnRoute
    ? [await sendByOwnRoute(api, sent[0])]
    : (await api.post("/mutations", { mutations: sent }))?.results;

  const isAnswered = sent.every(({ id }, i) => results?.[i]?.id === id && results[i].status < 500);
  if (!isAnswered) throw new Error("The answer did not come from the Pennywren API.");
  return sent.map((mutation, index) => ({ ...mutation, ...results[index] }));
}

async function sendByOwnRoute(api, { id, type, issuedAt, input }) {
  const [path, body] = OWN_ROUTES[type](input);
  try {
    return await api.post(path, { ...body, id, issuedAt });
  } catch (error) {
    if (error.body?.id === id) return error.body;
    throw error;
  }
}

function firstBatch(mutations) {
  const batch = [];
  let length = 0;
  for (const mutation of mutations.slice(0, LIMITS.batchMutations)) {
    length += JSON.stringify(mutation).length;
    if (mutation.type in OWN_ROUTES || (batch.length > 0 && length > BATCH_LENGTH)) break;
    batch.push(mutation);
  }
  return batch;
}
