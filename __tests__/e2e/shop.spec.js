import { button, heading, openTab, text } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";

const balance = (page, coins) => button(page, new RegExp(`^${coins} coins\\.`));
const price = (page) => page.getByLabel("Price in coins", { exact: true });

async function avaWith(family, coins) {
  const ava = await family.addChild();
  await family.giveCoins(ava, coins);
  return ava;
}

function expectCoins(family, child, coinBalance, heldCoins) {
  return expect
    .poll(() => family.get("children", child.id))
    .toMatchObject({ coinBalance, heldCoins });
}

test("acceptance check 5: buying holds the coins, and declining gives them back", async ({
  family,
  openDevice,
}) => {
  const ava = await avaWith(family, 10);
  await family.addReward();
  const tablet = await openDevice(family, `/child/${ava.id}/shop`);
  await button(tablet, "Buy Movie night").click();
  await button(tablet, "Buy it!").click();
  await expect(heading(tablet, "Here's your ticket!")).toBeVisible();
  await button(tablet, "Close").click();
  await expect(balance(tablet, 2)).toBeVisible();
  await expect(text(tablet, "Waiting for a grown-up")).toBeVisible();
  await expectCoins(family, ava, 2, 8);

  const phone = await openDevice(family, "/parent/shop");
  await button(phone, "1 reward is waiting to be given").click();
  await button(phone, "Reject Movie night for Ava").click();
  await expect(text(tablet, "Not this time. Your 8 coins are back.")).toBeVisible();
  await expect(balance(tablet, 10)).toBeVisible();
  await expectCoins(family, ava, 10, 0);

  await button(tablet, "Put away the ticket for Movie night").click();
  await tablet.reload();
  await expect(button(tablet, "Buy Movie night")).toBeEnabled();
  await expect(tablet.getByRole("list", { name: "My tickets" })).toHaveCount(0);
});

test("acceptance check 6: Buy is disabled when short, and the reward can be saved for", async ({
  family,
  openDevice,
}) => {
  const ava = await avaWith(family, 3);
  await family.addReward();
  await family.addReward({ title: "Not for sale", price: 1, active: false });
  const page = await openDevice(family, `/child/${ava.id}/shop`);
  await expect(button(page, "Buy Movie night")).toBeDisabled();
  await expect(page.getByRole("progressbar", { name: "5 coins to go" })).toBeVisible();
  await expect(text(page, "Not for sale")).toHaveCount(0);

  await page.getByRole("checkbox", { name: "Save for Movie night" }).click();
  await openTab(page, "Today");
  await expect(button(page, "Saving for Movie night. 5 coins to go")).toBeVisible();
  await family.giveCoins(ava, 5);
  await button(page, "Saving for Movie night. You can buy it!").click();
  await expect(button(page, "Buy Movie night")).toBeEnabled();
});

test("Buy tapped twice within 200 ms asks once and buys once", async ({ family, openDevice }) => {
  const ava = await avaWith(family, 20);
  await family.addReward();
  const page = await openDevice(family, `/child/${ava.id}/shop`, {
    prepare: (context) => context.clock.install(),
  });
  await expect(button(page, "Buy Movie night")).toBeEnabled();

  // The page's clock is held, so the taps are 150 ms apart however busy this machine is.
  async function tapTwice(target) {
    await target.click();
    await page.clock.runFor(150);
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(1000);
  }
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapTwice(button(page, "Buy Movie night"));
  await expect(heading(page, "Buy this?")).toBeVisible();
  await tapTwice(button(page, "Buy it!"));
  await page.clock.resume();
  await button(page, "Hooray!").click();

  await expect(balance(page, 12)).toBeVisible();
  await expectCoins(family, ava, 12, 8);
  expect(await family.list("purchases")).toHaveLength(1);
});

test("a parent stocks the shop from ideas and by hand, edits and deletes", async ({
  family,
  openDevice,
}) => {
  await family.addRoutine(await family.addChild());
  const page = await openDevice(family, "/parent/shop");
  await button(page, "Add One more bedtime story").click();

  await button(page, "More ideas").click();
  await button(page, /^Choose Friday's movie/).click();
  await expect(price(page)).toHaveValue("25");
  await expect(text(page, "About 5 days of routines")).toBeVisible();
  await button(page, "Save").click();

  await button(page, "Add reward").click();
  await page.getByLabel("Title").fill("  Go swimming ");
  await price(page).fill("11");
  await expect(text(page, "About 3 days of routines")).toBeVisible();
  await button(page, "Save").click();

  await button(page, /^Go swimming/).click();
  await page.getByRole("switch", { name: "In the shop" }).click();
  await button(page, "Save").click();
  await expect(heading(page, "Not in the shop")).toBeVisible();

  await button(page, /^One more bedtime story/).click();
  await page.getByLabel("Title").fill(" ");
  await price(page).fill("10000");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText(["Fill this in.", /^Enter 9,?999 or less/]);
  await button(page, "Delete reward").click();
  await button(page, "Delete").click();
  await expect(heading(page, "Shop")).toBeVisible();
  await expect
    .poll(async () => (await family.list("rewards")).sort((a, b) => a.position - b.position))
    .toMatchObject([
      { title: "One more bedtime story", price: 5, archivedAt: expect.any(String) },
      { title: "Choose Friday's movie", price: 25, emoji: "🎬", active: true },
      { title: "Go swimming", price: 11, emoji: "🏊", active: false },
    ]);
});

test("without premium a sixth reward is read-only, and another opens the Paywall", async ({
  family,
  openDevice,
}) => {
  for (const number of [1, 2, 3, 4, 5, 6]) await family.addReward({ title: `Reward ${number}` });
  await family.setPremium("2026-12-01T00:00:00.000Z");
  const page = await openDevice(family, "/parent/shop");
  await button(page, /^Reward 6.*Read-only/).click();
  await expect(text(page, "Read-only since Premium ended")).toBeVisible();
  await expect(button(page, "Save")).toHaveCount(0);
  await button(page, "Take it out of the shop").click();
  await expect(heading(page, "Not in the shop")).toBeVisible();

  await button(page, "Add reward").click();
  await button(page, "Subscribe").click();
  await expect(heading(page, "New reward")).toBeVisible();
});
