import { jest } from "@jest/globals";

// The device in component tests is British, whatever the machine that runs them.
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB" }],
  getCalendars: () => [{ timeZone: "Europe/London", uses24hourClock: false, firstWeekday: 2 }],
}));
