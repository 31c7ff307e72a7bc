import { addDays, dayOf, eachDay } from "../../domain/days.js";
import { createServerFamily } from "../serverFamily.js";

/** A family with `ava` and her `morning`, which she has completed on each of the last `daysDone` days. */
export async function createMorningFamily(
  server,
  { child, routine, daysDone = 0, timeZone = "UTC" } = {},
) {
  const today = dayOf(server.clock.now(), timeZone);
  const firstDay = addDays(today, -daysDone);
  const family = await createServerFamily(server, {
    timeZone,
    createdAt: "2026-01-01T00:00:00.000Z",
  });
  const cast = await family.rehearse(async (past) => {
    past.setClock(firstDay, "00:00");
    const ava = await past.addChild(child);
    const morning = await past.addRoutine(ava, routine);
    for (const date of eachDay(firstDay, addDays(today, -1))) {
      past.setClock(date, "07:30");
      await past.complete(morning, ava, date);
    }
    return { ava, morning };
  });
  return { ...family, ...cast };
}

export function checklistPath(child, routine) {
  return `/child/${child.id}/routine/${routine.id}`;
}

export function step(page, name) {
  return page.getByRole("checkbox", { name, exact: true });
}

/** Keeps what the page announces, says and plays in `window.heard`, and gives it a clock to wind. */
export async function listenIn(context) {
  await context.clock.install();
  await context.addInitScript(() => {
    const heard = (window.heard = { announced: [], said: [], played: [] });
    speechSynthesis.speak = ({ text }) => heard.said.push(text);

    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function record() {
      heard.played.push({ seconds: this.buffer.duration, rate: this.playbackRate.value });
      start.call(this);
    };

    new MutationObserver((changes) => {
      const lines = changes
        .filter(({ target }) => target.dataset?.testid === "announcements")
        .flatMap(({ addedNodes }) => [...addedNodes]);
      heard.announced.push(...lines.map((line) => line.textContent));
    }).observe(document, { childList: true, subtree: true });
  });
}

export function heard(page, kind) {
  return page.evaluate((which) => window.heard[which], kind);
}

/** A tap late enough not to be taken for half of a double tap. Needs `listenIn`. */
export async function tapLater(target) {
  await target.page().clock.fastForward(500);
  await target.tap();
}
