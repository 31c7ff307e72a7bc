import { i18n } from "../locales";
import { formatNumber } from "./format";

// Schemas give a key with an optional limit, such as "tooLong:60".
export function fieldError(message) {
  if (!message) return undefined;
  const [key, limit] = message.split(":");
  return i18n.t([`field.${key}`, "field.invalid"], { limit: limit && formatNumber(Number(limit)) });
}
