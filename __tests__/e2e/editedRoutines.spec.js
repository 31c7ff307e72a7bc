import { field } from "../../test/browser/account.js";
import { button, cutApi, heading, restoreApi } from "../../test/browser/actions.js";
import { checklistPath, createMorningFamily, step } from "../../test/browser/checklist.js";
import { expect, test } from "../../test/browser/fixtures.js";

test("a routine paused and repriced while the tablet is offline stands as the child saw it", async ({
  server,
  openDevice,
}) => {
  const family = await createMorningFamily(server);
  const { ava, morning } = family;
  const page = await openDevice(family, checklistPath(ava, morning));
  await heading(page, "Morning").waitFor();
  await page.context().setOffline(true);
  await family.run("routine.save", { id: morning.id, active: false, coinValue: 1 });
  for (const { label } of morning.steps) await step(page, label).click();
  await button(page, "I'm done!").click();

  await page.context().setOffline(false);
  await expect
    .poll(() => family.getRun(morning, ava))
    .toMatchObject({ status: "submitted", coinValue: 5 });
});

test("a hand-in stands when the tablet's unsent edit lands on top of another parent's", async ({
  server,
  openDevice,
}) => {
  const family = await createMorningFamily(server);
  const { ava, morning } = family;
  const [dress, ...others] = morning.steps;
  const page = await openDevice(family);
  await button(page, /^Morning/).click();
  await button(page, "Edit routine").click();
  await field(page, "Title").fill("Mornings");
  await cutApi(page);
  await button(page, "Save").click();
  await family.run("routine.save", {
    id: morning.id,
    coinValue: 1,
    steps: [...others, { ...dress, id: crypto.randomUUID(), label: "Feed the cat" }],
  });

  await button(page, "Child view").click();
  await button(page, /^Ava/).click();
  await button(page, /^Mornings/).click();
  for (const { label } of morning.steps) await step(page, label).click();
  await button(page, "I'm done!").click();

  await restoreApi(page);
  await expect
    .poll(() => family.getRun(morning, ava))
    .toMatchObject({
      status: "submitted",
      coinValue: 5,
      ticks: morning.steps.map(({ id }) => ({ stepId: id })),
    });
  expect(await family.get("routines", morning.id)).toMatchObject({
    title: "Mornings",
    coinValue: 1,
  });
});
