import { button } from "../browser/actions.js";
import { createServerFamily } from "../serverFamily.js";

const childOverview = ({ ava }) => `/parent/children/${ava.id}`;
const routineEditor = ({ morning }) => `/parent/routines/${morning.id}`;
const tapping = (name) => (page) => button(page, name).first().click();

async function newFamily(server) {
  const family = await createServerFamily(server, { premium: false });
  await family.addChild();
  return family;
}

export const stops = [
  { name: "today", path: "/parent" },
  { name: "quick-start", path: "/parent", family: newFamily },
  { name: "run", path: "/parent", reach: tapping(/^Morning/) },
  { name: "approvals", path: "/parent/approvals" },
  { name: "reject", path: "/parent/approvals", reach: tapping("Reject Bedtime for Leo") },
  { name: "routines", path: "/parent/routines" },
  { name: "templates", path: "/parent/routines/new" },
  { name: "routine-editor", path: routineEditor },
  { name: "step", path: routineEditor, reach: tapping(/^Options for step 4/) },
  { name: "child-overview", path: childOverview },
  { name: "coins", path: childOverview, reach: tapping("Give coins") },
  { name: "child-editor", path: (demo) => `${childOverview(demo)}/edit` },
  { name: "days-off", path: "/parent/days-off" },
];
