import { FREE_LIMITS, FREE_STATS_DAYS } from "../domain/plan";

/** What premium lifts. A name is also the Paywall's `reason`. */
export const PREMIUM_PERKS = [
  { name: "children", emoji: "🦊", freeLimit: FREE_LIMITS.children },
  { name: "routines", emoji: "🌞", freeLimit: FREE_LIMITS.routines },
  { name: "rewards", emoji: "🎁", freeLimit: FREE_LIMITS.rewards },
  { name: "puzzles", emoji: "🧩", freeLimit: FREE_LIMITS.puzzles },
  { name: "stats", emoji: "📈", freeLimit: FREE_STATS_DAYS },
];
