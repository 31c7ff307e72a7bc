export function TimeZoneBanner() {
  return null;
}
