import pLimit from "p-limit";

import { sendFirst } from "./send.js";

const REFUSALS_KEPT = 20;

/**
 * One cycle sends the outbox in order, pulls once, and only then drops what was answered: a command
 * leaves the view in the same step as its effect arrives. If a call fails nothing is dropped, and
 * the next cycle goes on from the first unanswered command. Cycles never overlap.
 */
export function createCycle({ api, replica, clock, remembered }) {
  const alone = pLimit(1);
  const answers = new Map();

  function unanswered() {
    return replica.store.getState().unsent.filter(({ id }) => !answers.has(id));
  }

  async function pull() {
    const answer = await api.get("/sync", { params: { since: replica.cursor() } });
    if (!answer?.cursor || !answer.now) throw new Error("The answer is not a sync.");
    return answer;
  }

  async function keepRefusals() {
    const { refused } = remembered.getState();
    const fresh = [...answers.values()].filter(
      ({ id, error }) => error && !refused.some((known) => known.id === id),
    );
    if (fresh.length === 0) return;
    await remembered.save({ refused: [...fresh.reverse(), ...refused].slice(0, REFUSALS_KEPT) });
  }

  // To the minute, so that most polls neither write nor render.
  async function keepSyncTime() {
    const { minute } = replica.store.getState();
    if (minute === remembered.getState().lastSyncedAt) return;
    await remembered.save({ lastSyncedAt: minute });
  }

  function setOffline(isOffline) {
    if (isOffline !== replica.store.getState().isOffline) replica.store.setState({ isOffline });
  }

  async function run() {
    do {
      for (let waiting = unanswered(); waiting.length > 0; waiting = unanswered()) {
        for (const answer of await sendFirst(api, waiting)) answers.set(answer.id, answer);
      }
      const pulled = await clock.setBy(pull);
      await keepRefusals();
      await replica.takeIn(pulled, new Set(answers.keys()));
      answers.clear();
    } while (unanswered().length > 0);
    await replica.keepTime();
    await keepSyncTime();
  }

  return async function sync() {
    try {
      await alone(run);
      setOffline(false);
    } catch (error) {
      setOffline(true);
      throw error;
    }
  };
}
