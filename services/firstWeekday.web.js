const MONDAY = 1;

// expo-localization has no answer in a browser, and Firefox has none of its own.
export function firstWeekday() {
  return (new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
