/** No streak is a seedling, not a flame gone out. */
export function streakSign(days) {
  return days > 0 ? "🔥" : "🌱";
}
