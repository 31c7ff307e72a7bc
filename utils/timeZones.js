import zonesByCountry from "../assets/timeZones.json";

export function cityOf(timeZone) {
  return timeZone.split("/").pop().replaceAll("_", " ");
}

/** Zones whose city, country or name holds every word typed, cities that start with it first. */
export function searchTimeZones(query) {
  const typed = plain(query);
  if (!typed) return [];
  const words = typed.split(" ");
  const rank = ({ timeZone }) => (plain(cityOf(timeZone)).startsWith(typed) ? 0 : 1);
  return allZones()
    .filter(({ timeZone, country = "" }) => {
      const names = ` ${plain(`${timeZone} ${country}`)}`;
      return words.every((word) => names.includes(` ${word}`));
    })
    .sort((a, b) => rank(a) - rank(b) || cityOf(a.timeZone).localeCompare(cityOf(b.timeZone)));
}

export function describeTimeZone(timeZone) {
  return allZones().find((zone) => zone.timeZone === timeZone) ?? { timeZone };
}

function allZones() {
  const inCountries = Object.entries(zonesByCountry).flatMap(([country, zones]) =>
    zones.map((timeZone) => ({ timeZone, country })),
  );
  return [...inCountries, { timeZone: "UTC" }];
}

function plain(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .replace(/[^a-z]+/g, " ")
    .trim();
}
