import { field } from "../../test/browser/account.js";
import { SIZES } from "../../test/browser/device.js";
import { expect, test } from "../../test/browser/fixtures.js";

test("text at 200% on a small phone splits no word in Stats or the Routine Editor", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const morning = await family.addRoutine(ava);
  await family.complete(morning, ava);
  const device = { largeText: true, viewport: SIZES.small };

  const page = await openDevice(family, "/parent/stats", device);
  await expect(page.getByTestId("records")).toBeVisible();
  await expect.poll(() => page.evaluate(findSplitWords)).toEqual([]);

  await page.goto(`/parent/routines/${morning.id}`);
  await expect(field(page, "Step 1")).toBeVisible();
  await expect.poll(() => page.evaluate(findSplitWords)).toEqual([]);
});

function findSplitWords() {
  const split = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.data.matchAll(/[\w%]+/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) split.push(word);
    }
  }
  return split;
}
