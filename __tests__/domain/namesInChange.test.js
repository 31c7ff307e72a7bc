import { expect, test } from "@jest/globals";

import { namesInChange } from "../../domain/namesInChange.js";
import { createMemoryFamily } from "../../test/memoryFamily.js";

test("a refused change is named by its child and its routine, reward or own title", async () => {
  const family = createMemoryFamily();
  const ava = await family.addChild();
  const morning = await family.addRoutine(ava);
  await family.finish(morning, ava);
  await family.giveCoins(ava, 10);
  const purchaseId = await family.buy(ava, await family.addReward());
  const { id: runId } = await family.getRun(morning, ava);
  const names = (input) => namesInChange({ input }, family.tables());

  expect(names(family.keyOf(morning, ava))).toEqual(["Ava", "Morning"]);
  expect(names({ runId })).toEqual(["Ava", "Morning"]);
  expect(names({ purchaseId })).toEqual(["Ava", "Movie night"]);
  expect(names({ id: morning.id, days: [1] })).toEqual(["Morning"]);
  expect(names({ id: "never saved", name: "Leo" })).toEqual(["Leo"]);
  expect(names({ childId: "deleted" })).toEqual([]);
});
