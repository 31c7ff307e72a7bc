import { expect, test } from "@jest/globals";

import { avasFamily } from "../../test/avasFamily.js";

async function withTenCoins() {
  const { family, ava } = await avasFamily();
  await family.giveCoins(ava, 10);
  const purse = async () => {
    const { coinBalance, heldCoins } = await family.get("children", ava.id);
    return [coinBalance, heldCoins];
  };
  return { family, ava, purse, reward: await family.addReward({ price: 8 }) };
}

test("buying holds the coins, and declining returns them", async () => {
  const { family, ava, reward, purse } = await withTenCoins();
  const purchaseId = await family.buy(ava, reward);
  expect(await purse()).toEqual([2, 8]);
  await expect(family.buy(ava, reward)).rejects.toMatchObject({ code: "not_enough_coins" });
  await family.run("purchase.decline", { purchaseId });
  expect(await purse()).toEqual([10, 0]);
});

test("a raised price is refused with the reason, and a lowered one is charged", async () => {
  const { family, ava, reward, purse } = await withTenCoins();
  await family.run("reward.save", { id: reward.id, price: 9 });
  await expect(family.buy(ava, reward)).rejects.toThrow("The price has gone up to 9.");
  await family.run("reward.save", { id: reward.id, price: 3 });
  await family.buy(ava, reward);
  expect(await purse()).toEqual([7, 3]);
});

test("taking coins stops at 0", async () => {
  const { family, ava } = await withTenCoins();
  await family.giveCoins(ava, -25);
  expect(family.ledger.map((row) => row.amount)).toEqual([10, -10]);
  expect(family.balance(ava)).toBe(0);
});

test("a puzzle is paid for once, and its piece count is then fixed", async () => {
  const { family, ava, purse } = await withTenCoins();
  const puzzle = await family.addPuzzle({ price: 4 });
  await family.unlock(ava, puzzle);
  await expect(family.unlock(ava, puzzle)).rejects.toMatchObject({ code: "already_unlocked" });
  expect(await purse()).toEqual([6, 0]);
  const recut = family.run("puzzle.save", { id: puzzle.id, pieces: 16 });
  await expect(recut).rejects.toMatchObject({ code: "pieces_fixed" });
});
