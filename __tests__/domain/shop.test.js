import { expect, test } from "@jest/globals";

import { daysToEarn, isTicket, priceOfDays, weeklyEarnings } from "../../domain/shop.js";

const [ava, leo, baby] = ["ava", "leo", "baby"].map((id) => ({ id }));
const earnings = weeklyEarnings(
  [ava, leo, baby],
  [
    { active: true, childIds: ["ava", "leo"], coinValue: 5, days: [0, 1, 2, 3, 4, 5, 6] },
    { active: true, childIds: ["leo"], coinValue: 7, days: [1, 2, 3, 4, 5] },
    { active: false, childIds: ["ava", "baby"], coinValue: 50, days: [0] },
  ],
);

test("a price is counted in days of each child's own running routines", () => {
  const daysFor = (price) => earnings.map((earner) => daysToEarn(price, earner));
  expect(earnings.map(({ child }) => child)).toEqual([ava, leo]);
  expect([1, 20, 21].map(daysFor)).toEqual([
    [1, 1],
    [4, 2],
    [5, 3],
  ]);
});

test.each([
  ["small prices are exact", 1, earnings, 7],
  ["larger ones are round", 5, earnings, 35],
  ["a family with no routines gets a usual price", 1, [], 8],
  ["no price is below 1", 1, [{ weekly: 1 }], 1],
  ["no price is above the limit", 28, [{ weekly: 7000 }], 9999],
])("suggested prices: %s", (name, days, earners, price) => {
  expect(priceOfDays(days, earners)).toBe(price);
});

test("a ticket waits for as long as it takes, and a no is shown for longer than a yes", () => {
  const shownOn = (day, rewardId = "reward") =>
    ["pending", "declined", "fulfilled"].filter((status) =>
      isTicket({ rewardId, status, updatedAt: "2027-01-04T12:00:00Z" }, `${day}T11:00:00Z`),
    );
  expect(shownOn("2027-01-05")).toEqual(["pending", "declined", "fulfilled"]);
  expect(shownOn("2027-01-08")).toEqual(["pending", "declined"]);
  expect(shownOn("2027-06-01")).toEqual(["pending"]);
  expect(shownOn("2027-01-05", null)).toEqual([]);
});
