import { button, heading, openTab, text } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";
import { balanceOnToday, dayOf, sheet } from "../../test/browser/parent.js";

test("Approvals lists what waits, oldest first, and a decision can be undone for a day", async ({
  server,
  family,
  openDevice,
}) => {
  const now = family.now();
  server.clock.set("2027-01-04T07:00:00.000Z");
  const ava = await family.addChild();
  const morning = await family.addRoutine(ava);
  await family.tick(morning, ava);
  server.clock.set("2027-01-04T07:18:00.000Z");
  await family.run("run.submit", family.keyOf(morning, ava));
  server.clock.set(now);
  await family.tick(morning, ava, "2027-01-05");
  await family.finish(morning, ava, "2027-01-06");
  await family.finish(morning, ava);
  await family.giveCoins(ava, 8);
  await family.buy(ava, await family.addReward());
  const coins = () => family.get("children", ava.id);

  const page = await openDevice(family);
  await openTab(page, "Approvals, 4 waiting");
  const cards = page.getByTestId("decision");
  await expect(cards).toHaveText([
    /Ava · Monday, 7:18.AM.*Took 18 min/,
    /Ava · for yesterday, handed in today/,
    /Morning.*Ava · today/,
    /Movie night/,
  ]);

  await button(page, "Approve Morning for Ava").first().dblclick();
  await expect.poll(coins).toMatchObject({ coinBalance: 5 });
  await expect(cards).toHaveCount(3);
  await button(page, "Approve all").click();
  await button(page, "Approve Movie night for Ava").click();
  await button(page, "Mark done: Morning for Ava").click();
  await expect(heading(page, "All caught up")).toBeVisible();
  await expect.poll(coins).toMatchObject({ coinBalance: 20, heldCoins: 0, currentStreak: 4 });

  const undo = button(page, "Undo Morning for Ava");
  await undo.first().click();
  await expect(page.getByRole("tab", { name: "Approvals, 1 waiting" })).toBeVisible();
  await expect.poll(coins).toMatchObject({ coinBalance: 15 });

  server.clock.set("2027-01-08T07:30:00.000Z");
  await expect(text(page, /^Approved yesterday/)).toHaveCount(3);
  await expect(undo).toHaveCount(0);
});

test("Undo after Approve all takes back those approvals, and no earlier one", async ({
  family,
  openDevice,
}) => {
  const children = [await family.addChild(), await family.addChild({ name: "Leo" })];
  const morning = await family.addRoutine(children);
  const piano = await family.addRoutine(children[0], { title: "Piano", coinValue: 2 });
  await family.complete(piano, children[0]);
  for (const child of children) await family.finish(morning, child);
  const balances = () =>
    Promise.all(children.map(async ({ id }) => (await family.get("children", id)).coinBalance));

  const page = await openDevice(family, "/parent/approvals");
  await button(page, "Approve all").click();
  await expect(page.getByTestId("toast")).toContainText("2 routines approved.");
  await expect.poll(balances).toEqual([7, 5]);

  await button(page.getByTestId("toast"), "Undo").click();
  await expect(button(page, /^Approve Morning for/)).toHaveCount(2);
  await expect.poll(balances).toEqual([2, 0]);

  await button(page, "Approve all").click();
  await expect.poll(balances).toEqual([7, 5]);
});

test("a row of Today shows its steps, and is skipped, marked done, undone and approved", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const morning = await family.addRoutine(ava);
  await family.tick(morning, ava, family.today(), morning.steps.slice(0, 1));
  const page = await openDevice(family);
  const row = (status) => button(dayOf(page), new RegExp(`^Morning.*, ${status}$`));

  await row("1 of 3").click();
  await expect(sheet(page).getByRole("img", { name: "Not ticked" })).toHaveCount(2);
  await button(page, "Skip today").click();
  await row("Skipped").click();
  await button(page, "Bring back").click();
  await row("1 of 3").click();
  await button(page, "Mark done").click();
  await expect(balanceOnToday(page, 5)).toBeVisible();

  await row("Approved").click();
  await button(page, "Undo approval").click();
  await expect(balanceOnToday(page, 0)).toBeVisible();
  await button(page, "Approve Morning for Ava").click();
  await expect(balanceOnToday(page, 5)).toBeVisible();
  await button(page.getByTestId("toast"), "Undo").click();

  await row("Waiting").click();
  await button(page, "Reject Morning for Ava").click();
  await button(page, "Send back").click();
  await expect(row("Sent back")).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  await expect.poll(() => family.getRun(morning, ava)).toMatchObject({ round: 1, coinsAwarded: 0 });
});
