/** What coins went on, the most first: { key, kind, title, emoji, times, coins }. Puzzles are one item. */
export function spendingOf(days) {
  const items = new Map();
  for (const { kind, title, emoji, amount } of days.flatMap((day) => day.moves)) {
    if (kind !== "reward" && kind !== "puzzle") continue;
    const key = kind === "puzzle" ? kind : `${kind}:${title}`;
    const { times, coins } = items.get(key) ?? { times: 0, coins: 0 };
    items.set(key, { key, kind, title, emoji, times: times + 1, coins: coins - amount });
  }
  return [...items.values()].sort((a, b) => b.coins - a.coins);
}
