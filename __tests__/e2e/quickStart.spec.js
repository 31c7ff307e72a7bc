import { field, newEmail, PASSWORD } from "../../test/browser/account.js";
import { button, enterPin, heading, text } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";
import { checkbox } from "../../test/browser/parent.js";
import { PIN } from "../../test/serverFamily.js";

test("from Welcome to a child's first tick takes 15 taps or fewer, apart from typing", async ({
  openDevice,
}) => {
  const page = await openDevice(null, "/", { hasTouch: true });
  let taps = 0;

  function tap(target) {
    taps += 1;
    return target.tap();
  }

  async function type(label, words) {
    const input = field(page, label);
    if (await input.evaluate((element) => element !== document.activeElement)) await tap(input);
    await page.keyboard.insertText(words);
  }

  await tap(button(page, "Create your family"));
  await type("E-mail", newEmail());
  await type("Password", PASSWORD);
  await tap(button(page, "Create account"));
  await type("Family name", "Test");
  await tap(button(page, "Next"));
  await heading(page, "Choose a parent PIN").waitFor();
  await enterPin(page, PIN + PIN);
  await type("Name", "Ava");
  await tap(button(page, "Finish"));

  await expect(text(page, "No routines yet")).toBeVisible();
  await tap(button(page, /^Add a routine/));
  await tap(button(page, /^Morning/));
  await tap(button(page, "Save"));
  await expect(button(page, /^Stock the shop/)).toBeVisible();
  await expect(button(page, /^Add a routine/)).toBeHidden();
  await tap(button(page, /^Hand over/));

  await tap(button(page, /^Ava/));
  await tap(button(page, /^Morning/));
  await tap(checkbox(page, "Get dressed"));
  await expect(checkbox(page, "Get dressed")).toBeChecked();
  expect(taps).toBeLessThanOrEqual(15);
});
