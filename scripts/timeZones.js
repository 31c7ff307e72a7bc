// Lists the time zones by country, from the system's tz database, since Hermes cannot list them.
import { readFile, writeFile } from "node:fs/promises";
import { format, resolveConfig } from "prettier";

const OUTPUT = "assets/timeZones.json";

const countries = new Intl.DisplayNames("en", { type: "region" });
const table = await readFile("/usr/share/zoneinfo/zone.tab", "utf8");

const zones = {};
for (const [, code, zone] of table.matchAll(/^(\w\w)\t\S+\t(\S+)/gm)) {
  (zones[countries.of(code)] ??= []).push(zone);
}

const options = { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT };
await writeFile(OUTPUT, await format(JSON.stringify(zones), options));
