// Titles are in locales/ under `ideas`. `days` is how long an idea should take to earn.
const GROUPS = {
  say: [
    ["carDj", "🎶", 1],
    ["outfit", "🧢", 2],
    ["boardGame", "🎲", 2],
    ["dinner", "🍽️", 3],
    ["movie", "🎬", 5],
    ["boss", "👑", 7],
    ["saturday", "🗺️", 14],
  ],
  together: [
    ["story", "📚", 1],
    ["disco", "💃", 2],
    ["painting", "🎨", 3],
    ["cooking", "🍳", 4],
    ["experiment", "🧪", 5],
    ["justUs", "🥰", 7],
  ],
  home: [
    ["bubbles", "🛁", 2],
    ["stayUp", "🌙", 3],
    ["fort", "🏰", 4],
    ["picnic", "🧺", 5],
    ["friend", "🎈", 7],
    ["camp", "⛺", 10],
  ],
  outings: [
    ["playground", "🛝", 3],
    ["bikeRide", "🚲", 5],
    ["torchWalk", "🔦", 6],
    ["swimming", "🏊", 10],
    ["bowling", "🎳", 14],
    ["museum", "🦕", 18],
    ["zoo", "🦁", 28],
  ],
};

export const IDEA_GROUPS = Object.keys(GROUPS);

export const REWARD_IDEAS = Object.entries(GROUPS).flatMap(([group, ideas]) =>
  ideas.map(([key, emoji, days]) => ({ key, group, emoji, days })),
);

/** A first shop that fits the free plan: something for today, for this week, and to save for. */
export const STARTER_IDEAS = ["story", "dinner", "movie", "camp"];
