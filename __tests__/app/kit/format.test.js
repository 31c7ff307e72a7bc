import { expect, test } from "@jest/globals";

import { fieldError } from "../../../utils/fieldError";
import * as format from "../../../utils/format";

test.each([
  ["formatDay", ["2027-01-04", "long"], "4 January"],
  ["formatMonth", ["2026-12", "dated"], "December 2026"],
  ["formatWeekday", [0], "Sunday"],
  ["formatRelativeDay", ["2027-01-12", "2027-01-12"], "Today"],
  ["formatRelativeDay", ["2026-12-31", "2027-01-01", { inSentence: true }], "yesterday"],
  ["formatRelativeDay", ["2027-01-06", "2027-01-12"], "Wednesday"],
  ["formatRelativeDay", ["2027-01-05", "2027-01-12"], "5 Jan"],
  ["formatRelativeDay", ["2026-12-25", "2027-01-12"], "25 Dec 2026"],
  ["formatTime", ["00:05"], "12:05 am"],
  ["formatTime", [19 * 60 + 29.6], "7:30 pm"],
  ["formatInstantTime", ["2027-01-07T23:15:00Z", "Pacific/Auckland"], "12:15 pm"],
  ["formatSigned", [-1200], "−1,200"],
  ["formatPercent", [63 / 72], "88%"],
  ["formatDuration", [0], "0 sec"],
  ["formatDuration", [90], "1 min 30 sec"],
  ["formatDuration", [3725], "1 h 2 min"],
  ["formatCountdown", [59.2], "1:00"],
  ["formatList", [["Ava", "Leo", "Mina & Sam"]], "Ava, Leo and Mina & Sam"],
])("%s of %j is %s", (name, args, expected) => {
  expect(format[name](...args).replace(/\s/g, " ")).toBe(expected);
});

test("a time cannot break across two lines", () => {
  expect(format.formatTime("07:05")).toBe("7:05\u00A0am");
});

test("a schema's message is put in words, and an unknown one is never shown raw", () => {
  expect(fieldError("atMost:9999")).toBe("Enter 9,999 or less.");
  expect(fieldError("Expected string, received null")).toBe("Check this and try again.");
  expect(fieldError(undefined)).toBeUndefined();
});
