import { button, text } from "../browser/actions.js";
import { createServerFamily } from "../serverFamily.js";

const avasShop = ({ ava }) => `/child/${ava.id}/shop`;
const askToBuy = (page) => button(page, /^Buy /).first().click();

async function withAva(server) {
  const family = await createServerFamily(server);
  return { ...family, ava: await family.addChild() };
}

async function withTickets(server, demo) {
  const family = await withAva(server);
  await family.giveCoins(family.ava, 74);
  for (const [index, { title, emoji, price }] of demo.rewards.entries()) {
    const reward = await family.addReward({ title, emoji, price });
    const purchaseId = index < 3 && (await family.buy(family.ava, reward));
    const answer = ["purchase.decline", "purchase.fulfil"][index];
    if (answer) await family.run(answer, { purchaseId });
    family.newestReward = reward;
  }
  return family;
}

export const stops = [
  { name: "parent", path: "/parent/shop" },
  { name: "parent-empty", path: "/parent/shop", family: withAva },
  { name: "new-reward", path: "/parent/rewards/new" },
  { name: "edit-reward", path: ({ rewards }) => `/parent/rewards/${rewards.at(-1).id}` },
  {
    name: "read-only",
    path: ({ newestReward }) => `/parent/rewards/${newestReward.id}`,
    async family(server, demo) {
      const family = await withTickets(server, demo);
      await family.setPremium(family.now());
      return family;
    },
  },
  { name: "child", path: avasShop },
  { name: "child-empty", path: avasShop, family: withAva },
  { name: "tickets", path: avasShop, family: withTickets },
  { name: "ask", path: avasShop, reach: askToBuy },
  {
    name: "bought",
    path: avasShop,
    family: withTickets,
    async reach(page) {
      await askToBuy(page);
      await button(page, "Buy it!").click();
      await text(page, "Here's your ticket!").waitFor();
    },
  },
];
