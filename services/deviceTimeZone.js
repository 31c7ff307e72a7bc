import { getCalendars } from "expo-localization";

export function deviceTimeZone() {
  return getCalendars()[0].timeZone ?? "UTC";
}
