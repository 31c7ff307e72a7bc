import { expect, test } from "@jest/globals";

import zonesByCountry from "../../../assets/timeZones.json";
import { cityOf, searchTimeZones } from "../../../utils/timeZones";

const found = (query) => searchTimeZones(query).map(({ timeZone }) => timeZone);

test.each([
  ["  NEW york ", "America/New_York"],
  ["são", "America/Sao_Paulo"],
  ["united kingdom", "Europe/London"],
  ["St John's", "America/St_Johns"],
  ["Europe/Kyiv", "Europe/Kyiv"],
  ["mexico", "America/Mexico_City"],
  ["utc", "UTC"],
])("searching for %j finds %s first", (query, timeZone) => {
  expect(found(query)[0]).toBe(timeZone);
});

test("a country's name finds each of its zones", () => {
  expect(found("Canada").sort()).toEqual([...zonesByCountry.Canada].sort());
});

test.each(["", "(.*", "Atlantis"])("searching for %j finds nothing", (query) => {
  expect(found(query)).toEqual([]);
});

test("a zone is called by its city", () => {
  expect(cityOf("America/Argentina/Buenos_Aires")).toBe("Buenos Aires");
});
