import { field } from "../../test/browser/account.js";
import { button, cutApi, heading, openTab, restoreApi, text } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";
import { balanceOnToday, checkbox, dayOf, sheet } from "../../test/browser/parent.js";

const STEPS = ["Get dressed", "Eat breakfast", "Brush my teeth"];
const approve = (page) => button(page, "Approve Morning for Ava");
const ticked = (page) => page.getByRole("checkbox", { checked: true });

/** Ava's tablet on her morning checklist, and a parent's phone on Approvals. */
async function morningAtHome({ family, openDevice }) {
  const ava = await family.addChild();
  await family.addRoutine(ava);
  const [tablet, phone] = await Promise.all([
    openDevice(family, "/", { preferences: { isChildMode: true } }),
    openDevice(family, "/parent/approvals"),
  ]);
  await button(tablet, /^Ava/).click();
  await button(tablet, /^Morning/).click();
  await expect(heading(phone, "All caught up")).toBeVisible();
  return { tablet, phone, avaOnServer: () => family.get("children", ava.id) };
}

async function finish(tablet, steps = STEPS) {
  for (const step of steps) await checkbox(tablet, step).click();
  await button(tablet, "I'm done!").click();
}

test("acceptance check 2 and acceptance check 3: a finished routine waits in Approvals, and pays once", async ({
  family,
  openDevice,
}) => {
  const { tablet, phone, avaOnServer } = await morningAtHome({ family, openDevice });
  await finish(tablet);
  await expect(phone.getByTestId("decision")).toContainText(/Morning.*Ava · today.*\+5/);
  expect(await avaOnServer()).toMatchObject({ coinBalance: 0 });

  await approve(phone).click();
  await expect(text(phone, /^Approved today/)).toBeVisible();
  await expect(approve(phone)).toBeHidden();
  await openTab(phone, "Today");
  await expect(balanceOnToday(phone, 5)).toBeVisible();
  await button(dayOf(phone), /^Morning.*Approved$/).click();
  await expect(sheet(phone).getByRole("button")).toHaveText(["", "Undo approval", "Edit routine"]);
  await expect.poll(avaOnServer).toMatchObject({ coinBalance: 5 });
});

test("acceptance check 4: a rejected routine goes back with its ticks, and pays nothing", async ({
  family,
  openDevice,
}) => {
  const { tablet, phone, avaOnServer } = await morningAtHome({ family, openDevice });
  await finish(tablet);
  await button(phone, "Reject Morning for Ava").click();
  await field(phone, "Note").fill("The back ones too, please");
  await checkbox(phone, "Brush my teeth").click();
  await button(sheet(phone), "Close").click();
  await button(phone, "Keep editing").click();
  await button(phone, "Send back").click();
  await expect(text(phone, /^Sent back today/)).toBeVisible();

  await expect(text(tablet, "The back ones too, please")).toBeVisible();
  await expect(ticked(tablet)).toHaveCount(3);
  await expect(checkbox(tablet, "Brush my teeth")).toContainText("Look again");
  expect(await family.list("runs")).toMatchObject([{ status: "in_progress" }]);
  expect(await avaOnServer()).toMatchObject({ coinBalance: 0 });

  await finish(tablet, []);
  await expect(phone.getByTestId("decision")).toContainText("Tried again");
});

test("acceptance check 9: a routine done offline reaches the other device on reconnecting", async ({
  family,
  openDevice,
}) => {
  const { tablet, phone } = await morningAtHome({ family, openDevice });
  await tablet.context().setOffline(true);
  await expect(text(tablet, "Offline")).toBeVisible();
  await finish(tablet);
  await expect(heading(tablet, "You did it, Ava!")).toBeVisible();
  expect(await family.list("runs")).toEqual([]);

  await tablet.context().setOffline(false);
  await expect(approve(phone)).toBeVisible({ timeout: 10_000 });
});

test("offline ticks survive a reload", async ({ family, openDevice }) => {
  const { tablet, phone } = await morningAtHome({ family, openDevice });
  await cutApi(tablet);
  for (const step of STEPS.slice(0, 2)) await checkbox(tablet, step).click();
  await expect(ticked(tablet)).toHaveCount(2);
  await tablet.reload();
  await expect(ticked(tablet)).toHaveCount(2);
  expect(await family.list("runs")).toEqual([]);

  await restoreApi(tablet);
  await openTab(phone, "Today");
  await expect(button(dayOf(phone), /^Morning.*2 of 3$/)).toBeVisible({ timeout: 10_000 });
});
