import { CHILDREN, ROUTINES } from "../../dev/demo/household.js";
import { addDays } from "../../domain/days.js";
import { LIMITS } from "../../domain/limits.js";
import { button, heading } from "../browser/actions.js";
import { checklistPath, createMorningFamily, step } from "../browser/checklist.js";

const LONGEST = "Put the library books and the swimming things by the doormat";

const morningPath = ({ ava, morning }) => checklistPath(ava, morning);
const dayPath = ({ ava }) => `/child/${ava.id}`;

/** Ava with the demo's Morning, after `arrange(family)`. */
function own(arrange, options) {
  return async (server) => {
    const family = await createMorningFamily(server, { routine: ROUTINES.morning, ...options });
    await arrange(family);
    return family;
  };
}

function tickFirst(count) {
  return ({ tick, morning, ava, today }) =>
    tick(morning, ava, today(), morning.steps.slice(0, count));
}

async function sendBack({ finish, reject, morning, ava, today }) {
  await finish(morning, ava);
  const stepIds = [morning.steps[1].id];
  await reject(morning, ava, today(), { note: "Your socks are still on the stairs!", stepIds });
}

const longestRoutine = {
  title: LONGEST,
  coinValue: LIMITS.coinValue,
  steps: Array.from({ length: LIMITS.steps }, (_, index) => {
    const [label, ...rest] = ROUTINES.morning.steps[index % 5];
    return [index % 3 ? label : LONGEST, ...rest];
  }),
};

export const stops = [
  { name: "picker", path: "/who" },
  { name: "day", path: dayPath },
  {
    name: "day-off",
    path: dayPath,
    family: own(({ addDayOff, ava, today }) =>
      addDayOff(ava, today(), { to: addDays(today(), 2) }),
    ),
  },
  { name: "steps", path: morningPath },
  {
    name: "all-ticked",
    path: morningPath,
    family: own(tickFirst(3)),
    async reach(page, { morning }) {
      for (const { label } of morning.steps.slice(3)) {
        await step(page, label).click({ position: { x: 40, y: 40 } });
      }
    },
  },
  {
    name: "longest",
    path: morningPath,
    family: own(tickFirst(1), { routine: longestRoutine, child: CHILDREN[2] }),
  },
  {
    name: "one-step",
    path: morningPath,
    family: own(tickFirst(3), { child: { oneStepMode: true } }),
    reach: (page) => button(page, /^Start the timer/).click(),
  },
  { name: "sent-back", path: morningPath, family: own(sendBack) },
  {
    name: "finish",
    path: morningPath,
    family: own(tickFirst(5)),
    reach: (page) => button(page, "I'm done!").click(),
  },
  {
    name: "approve",
    path: ({ ava, pet }) => checklistPath(ava, pet),
    reach: (page) => button(page, /Approve now/).click(),
  },
  { name: "trophies", path: ({ leo }) => `/child/${leo.id}/trophies` },
  {
    name: "ceremony",
    path: dayPath,
    family: own(tickFirst(1), { daysDone: 2 }),
    async reach(page, { complete, morning, ava }) {
      await complete(morning, ava);
      await heading(page, "A new trophy!").waitFor();
    },
  },
];
