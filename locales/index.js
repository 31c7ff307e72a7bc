import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import account from "./en/account.json";
import approvals from "./en/approvals.json";
import checklist from "./en/checklist.json";
import child from "./en/child.json";
import common from "./en/common.json";
import diary from "./en/diary.json";
import errors from "./en/errors.json";
import pin from "./en/pin.json";
import premium from "./en/premium.json";
import puzzles from "./en/puzzles.json";
import reminders from "./en/reminders.json";
import routines from "./en/routines.json";
import settings from "./en/settings.json";
import shell from "./en/shell.json";
import shop from "./en/shop.json";
import stats from "./en/stats.json";
import today from "./en/today.json";
import trophies from "./en/trophies.json";

const en = {
  account,
  approvals,
  checklist,
  child,
  common,
  diary,
  errors,
  pin,
  premium,
  puzzles,
  reminders,
  routines,
  settings,
  shell,
  shop,
  stats,
  today,
  trophies,
};

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. Without it i18next tells only one from many, which suits English.
i18n.use(initReactI18next).init({
  resources: { en },
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  fallbackNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false },
});

// Numbers follow the device's locale, not the language of the words around them.
const numbers = new Intl.NumberFormat(getLocales()[0].languageTag);
i18n.services.formatter.add("number", (value) => numbers.format(value));
