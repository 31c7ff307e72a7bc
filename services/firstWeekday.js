import { getCalendars } from "expo-localization";

/** The day a week starts on where this device is set up, with 0 for Sunday. */
export function firstWeekday() {
  return getCalendars()[0].firstWeekday - 1;
}
