export { familyAsCsv } from "./csv.js";
export { familyAsJson } from "./json.js";
