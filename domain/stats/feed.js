import { dayIn, eachMonth, lastDayOf } from "../days.js";
import { linesOf } from "./lines.js";
import { spendingOf } from "./spending.js";
import { netCoins, tally } from "./tally.js";

const FEED_FILTERS = {
  everything: () => true,
  in: (line) => line.coins > 0,
  out: (line) => line.coins < 0,
  // A child sees what they got and spent, and never what they missed.
  child: (line) => line.kind !== "routine" || line.coins > 0 || line.outcome === "waiting",
};

/**
 * The newest `limit` days, up to `until`, on which something passes the filter, each as
 * { day, lines, balance }. The balance is that at the day's end, counted back from the one now, so
 * the first page costs the same however long the history is.
 */
export function feedOf(
  view,
  sources,
  { filter = "everything", until = view.shown.to, limit = Infinity } = {},
) {
  const entries = [];
  let { balance } = sources;
  for (const month of eachMonth(view.shown.from, view.shown.to).reverse()) {
    for (const day of view.daysIn({ from: dayIn(month, 1), to: lastDayOf(month) }).reverse()) {
      const lines = day.date <= until ? linesOf(day, sources).filter(FEED_FILTERS[filter]) : [];
      if (lines.length > 0) {
        if (entries.length === limit) return { entries, hasMore: true };
        entries.push({ day, lines, balance });
      }
      balance -= netCoins(tally([day]));
    }
  }
  return { entries, hasMore: false };
}

/** The sum that leads from the balance before `from` to the one now: had + got - spent = balance. */
export function coinSumSince(view, from, balance) {
  const days = view.daysIn({ from, to: view.shown.to });
  const figures = tally(days);
  const gifts = days.flatMap((day) => day.moves).filter((move) => move.amount > 0);
  const got = gifts.reduce((sum, gift) => sum + gift.amount, figures.earned);
  const change = netCoins(figures);
  return { had: balance - change, got, spent: got - change, balance, spentOn: spendingOf(days) };
}
